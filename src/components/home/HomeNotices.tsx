import { NotificationPermissionCard } from '@/components/camera/NotificationPermissionCard';
import { DataPlanWarning } from '@/components/my-camera/DataPlanWarning';
import { useSetup } from '@/hooks/use-setup';
import type { Camera } from '@/stores/cameras.store';

import { FinishSetupCard } from './FinishSetupCard';
import { SnoozeCard } from './SnoozeCard';

interface HomeNoticesProps {
  camera: Camera;
}

/** The cards that ask for the owner's attention. Usually there are none. */
export const HomeNotices = ({ camera }: HomeNoticesProps) => {
  const setup = useSetup(camera.id);
  return (
    <>
      {setup && <FinishSetupCard cameraId={camera.id} step={setup.step} />}
      {/* An unfinished setup asks for the permission itself. */}
      {camera.notifyEnabled && !setup && <NotificationPermissionCard />}
      {camera.notifyEnabled && <SnoozeCard camera={camera} />}
      <DataPlanWarning cameraId={camera.id} />
    </>
  );
};
