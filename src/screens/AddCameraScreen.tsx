import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { reportUnexpectedError } from '@/actions/background';
import { linkCamera } from '@/actions/link';
import { CameraNameField } from '@/components/add-camera/CameraNameField';
import {
  getLinkFailure,
  type LinkFailure,
} from '@/components/add-camera/link-failures';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { InlineMessage } from '@/components/InlineMessage';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { getFieldError, TextField } from '@/components/TextField';
import { linkFormSchema, MAX_CAMERA_COUNT } from '@/helpers/link-form';
import { getLinkedCameraIds } from '@/stores/cameras.store';

const NAME_SUGGESTIONS = ['Paddock', 'Shelter', 'Gate', 'Meadow'];

const AddCameraForm = () => {
  const navigation = useNavigation();
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { code: '', name },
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

  const submitForm = handleSubmit(async (values) => {
    setFailure(undefined);
    try {
      await linkCamera(values);
      if (!navigation.isFocused()) return;
      router.dismissAll();
      router.replace('/');
    } catch (error) {
      reportUnexpectedError(error);
      setFailure(getLinkFailure(error));
    }
  });

  const canRetry = failure !== undefined && !failure.isCodeRefused;
  return (
    <Screen
      header={<Header />}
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
      <View className="gap-6">
        <Intro
          title="Add a camera"
          message="Enter the 12-character code from the card in the box."
        />
        <TextField
          ref={codeRef}
          label="Activation code"
          variant="code"
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          value={codeField.value}
          onChangeText={(code) => {
            setFailure(undefined);
            codeField.onChange(code);
          }}
          onSubmitEditing={() => setFocus('name')}
          error={
            failure?.isCodeRefused ? failure : getFieldError(codeState.error)
          }
        />
        <CameraNameField
          ref={nameRef}
          value={nameField.value}
          onChangeText={nameField.onChange}
          onSubmitEditing={() => submitForm()}
          suggestions={NAME_SUGGESTIONS}
          error={getFieldError(nameState.error)}
        />
      </View>
    </Screen>
  );
};

export const AddCameraScreen = () => {
  // Read once, so that the form stays while the last free slot is being filled.
  const [isAtLimit] = useState(
    () => getLinkedCameraIds().length >= MAX_CAMERA_COUNT,
  );
  if (!isAtLimit) return <AddCameraForm />;
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="cctv"
        title={`This phone already has ${MAX_CAMERA_COUNT} cameras`}
        message="Remove one in its Settings tab to add another."
      />
    </Screen>
  );
};
