import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { reportUnexpectedError } from '@/actions/background';
import { renameCamera } from '@/actions/camera-settings';
import { getErrorMessage } from '@/api/errors';
import { CameraNameField } from '@/components/add-camera/CameraNameField';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardNote } from '@/components/CardNote';
import { Sheet } from '@/components/Sheet';
import { getFieldError } from '@/components/TextField';
import { ValueRow } from '@/components/ValueRow';
import { linkFormSchema } from '@/helpers/link-form';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { Camera } from '@/stores/cameras.store';

const renameFormSchema = linkFormSchema.pick({ name: true });

interface RenameRowProps {
  camera: Camera;
}

/** The form outlives its sheet, so only Cancel discards the typed name. */
export const RenameRow = ({ camera }: RenameRowProps) => {
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(renameFormSchema),
    values: { name: camera.name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const saveName = handleSubmit(async ({ name }) => {
    try {
      await renameCamera(camera.id, name);
      setIsOpen(false);
    } catch (error) {
      reportUnexpectedError(error);
      setError('name', { message: getErrorMessage(error) });
    }
  });
  const discardName = () => {
    reset();
    setIsOpen(false);
  };

  return (
    <Card>
      <ValueRow
        label="Name"
        value={camera.name}
        icon="pencil-outline"
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      {isOffline && <CardNote text="Cannot be changed offline" />}
      <Sheet
        visible={isOpen}
        title="Rename the camera"
        message="Only this phone uses the name."
        onClose={() => setIsOpen(false)}
      >
        <CameraNameField
          autoFocus
          value={field.value}
          onChangeText={field.onChange}
          readOnly={formState.isSubmitting}
          onSubmitEditing={
            formState.isSubmitting ? undefined : () => saveName()
          }
          error={getFieldError(fieldState.error)}
        />
        <Button
          label="Save"
          className="mt-2"
          loading={formState.isSubmitting}
          onPress={saveName}
        />
        <Button
          label="Cancel"
          variant="plain"
          disabled={formState.isSubmitting}
          onPress={discardName}
        />
      </Sheet>
    </Card>
  );
};
