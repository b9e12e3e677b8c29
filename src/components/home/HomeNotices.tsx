import { NotificationPermissionCard } from '@/components/camera/NotificationPermissionCard';
import { useSetup } from '@/hooks/use-setup';
import type { Camera } from '@/stores/cameras.store';

import { FinishSetupCard } from './FinishSetupCard';

interface HomeNoticesProps {
  camera: Camera;
}

/** The cards that ask for the owner's attention. Usually there are none. */
export const HomeNotices = ({ camera }: HomeNoticesProps) => {
  const setup = useSetup(camera.id);
  // The setup asks for the notification permission itself.
  if (setup) return <FinishSetupCard cameraId={camera.id} step={setup.step} />;
  return camera.notifyEnabled && <NotificationPermissionCard />;
};
