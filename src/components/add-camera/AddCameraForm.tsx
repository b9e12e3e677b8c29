import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { reportUnexpectedError } from '@/actions/background';
import { linkCamera } from '@/actions/link';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { InlineMessage } from '@/components/InlineMessage';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { getFieldError } from '@/components/TextField';
import { linkFormSchema, type LinkFormValues } from '@/helpers/link-form';
import type { Camera } from '@/stores/cameras.store';
import { clearLinkDraft, useLinkDraftStore } from '@/stores/link-draft.store';

import { ActivationCodeField } from './ActivationCodeField';
import { CameraNameField } from './CameraNameField';
import { FormContent } from './FormContent';
import { getLinkFailure, type LinkFailure } from './link-failures';

interface AddCameraFormProps {
  initialName: string;
  nameSuggestions: string[];
  onLinked: (camera: Camera) => void;
}

export const AddCameraForm = ({
  initialName,
  nameSuggestions,
  onLinked,
}: AddCameraFormProps) => {
  const draft = useLinkDraftStore.getState();
  const { control, handleSubmit, setFocus, subscribe, formState } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { code: draft.code, name: initialName || draft.name },
  });
  const {
    field: { ref: codeRef, ...codeField },
    fieldState: codeState,
  } = useController({ control, name: 'code' });
  const {
    field: { ref: nameRef, ...nameField },
    fieldState: nameState,
  } = useController({ control, name: 'name' });
  const [failure, setFailure] = useState<LinkFailure>();
  // `formState.isSubmitting` changes a render too late to stop a double tap.
  const isSubmitting = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useLinkDraftStore.setState(values),
      }),
    [subscribe],
  );

  const requestLink = async (values: LinkFormValues) => {
    setFailure(undefined);
    try {
      const camera = await linkCamera(values);
      clearLinkDraft();
      onLinked(camera);
    } catch (error) {
      reportUnexpectedError(error);
      setFailure(getLinkFailure(error));
    }
  };

  const submitForm = async () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await handleSubmit(requestLink)();
    isSubmitting.current = false;
  };

  const changeCode = (code: string) => {
    setFailure(undefined);
    codeField.onChange(code);
  };

  const canRetry = failure !== undefined && !failure.isCodeRefused;
  return (
    <Screen
      header={<Header />}
      scrollable={false}
      footer={
        <>
          {canRetry && <InlineMessage {...failure} />}
          <Button
            label={canRetry ? 'Retry' : 'Add camera'}
            loading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <Intro
          title="Add a camera"
          message="Enter the 12-character code from the card in the box."
        />
        <ActivationCodeField
          ref={codeRef}
          value={codeField.value}
          onChangeText={changeCode}
          onSubmitEditing={() => setFocus('name')}
          error={
            failure?.isCodeRefused ? failure : getFieldError(codeState.error)
          }
        />
        <CameraNameField
          ref={nameRef}
          value={nameField.value}
          onChangeText={nameField.onChange}
          onSubmitEditing={submitForm}
          suggestions={nameSuggestions}
          error={getFieldError(nameState.error)}
        />
      </FormContent>
    </Screen>
  );
};
