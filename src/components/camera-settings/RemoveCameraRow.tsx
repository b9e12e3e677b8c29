import { useState } from 'react';

import { showErrorToast } from '@/actions/error-toast';
import { removeCamera } from '@/actions/removal';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { Camera } from '@/stores/cameras.store';
import { showToast } from '@/stores/toast.store';

interface RemoveCameraRowProps {
  camera: Camera;
}

export const RemoveCameraRow = ({ camera }: RemoveCameraRowProps) => {
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmRemoval = () => {
    setIsConfirming(false);
    removeCamera(camera.id).then(
      () =>
        showToast({ tone: 'success', message: `${camera.name} was removed` }),
      showErrorToast,
    );
  };

  return (
    <>
      <Row
        leading={<Icon name="trash-can-outline" color="danger" />}
        title="Remove camera"
        titleColor="danger"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon="trash-can-outline"
        title={`Remove ${camera.name}?`}
        message="Its passages and notifications leave this phone. The camera keeps running, and other phones are not affected."
        confirmLabel="Remove camera"
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
