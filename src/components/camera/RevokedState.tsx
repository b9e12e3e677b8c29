import { router } from 'expo-router';

import { RemoveCameraRow } from '@/components/camera-settings/RemoveCameraRow';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { Camera } from '@/stores/cameras.store';

interface RevokedStateProps {
  camera: Camera;
}

/** Replaces every tab of a camera whose link was revoked or whose device token is missing. */
export const RevokedState = ({ camera }: RevokedStateProps) => (
  <>
    <EmptyState
      illustration="cameraOffline"
      title="This phone is no longer linked"
      message={`Its access to ${camera.name} was removed, or did not carry over from a backup. The activation code brings it back.`}
      action={{
        label: 'Link again',
        icon: 'link-variant',
        variant: 'primary',
        onPress: () =>
          router.push({
            pathname: '/add-camera',
            params: { name: camera.name },
          }),
      }}
    />
    <Card>
      <RemoveCameraRow camera={camera} />
    </Card>
  </>
);
