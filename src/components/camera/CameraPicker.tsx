import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { selectCamera } from '@/actions/cameras';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { RadioMark } from '@/components/RadioMark';
import { Sheet } from '@/components/Sheet';
import { useCameras } from '@/hooks/use-cameras';
import { useOnlineDisplay } from '@/hooks/use-online-display';
import type { Camera } from '@/stores/cameras.store';

import { CameraRow } from './CameraRow';

interface CameraPickerProps {
  selectedCamera: Camera;
}

/** The selected camera's name, which opens a sheet of all cameras. */
export const CameraPicker = ({ selectedCamera }: CameraPickerProps) => {
  const cameras = useCameras();
  const { label, dotColor } = useOnlineDisplay(selectedCamera);
  const [isOpen, setIsOpen] = useState(false);

  const pickCamera = (cameraId: string) => {
    setIsOpen(false);
    selectCamera(cameraId);
  };
  const openAddCamera = () => {
    setIsOpen(false);
    router.push('/add-camera');
  };

  return (
    <>
      <Chip
        label={selectedCamera.name}
        aria-label={`Switch camera: ${selectedCamera.name}, ${label}`}
        dotColor={dotColor}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        className="shrink"
      />
      <Sheet
        visible={isOpen}
        title="Your cameras"
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label="Cameras" className="-mx-4">
          {cameras.map((camera) => (
            <CameraRow
              key={camera.id}
              camera={camera}
              role="radio"
              checked={camera.id === selectedCamera.id}
              trailing={<RadioMark checked={camera.id === selectedCamera.id} />}
              onPress={() => pickCamera(camera.id)}
            />
          ))}
        </View>
        <Button
          label="Add a camera"
          icon="plus"
          variant="secondary"
          onPress={openAddCamera}
        />
      </Sheet>
    </>
  );
};
