import { setNotificationsEnabled } from '@/actions/camera-settings';
import { showErrorToast } from '@/actions/error-toast';
import { Row } from '@/components/Row';
import { Switch } from '@/components/Switch';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { Camera } from '@/stores/cameras.store';

interface NotificationsRowProps {
  camera: Camera;
}

export const NotificationsRow = ({
  camera: { id, notifyEnabled },
}: NotificationsRowProps) => {
  const isOffline = useIsOffline();
  const subtitle = notifyEnabled ? undefined : 'Passages are still listed';
  return (
    <Row
      icon={notifyEnabled ? 'bell' : 'bell-off'}
      iconColor={notifyEnabled && !isOffline ? 'accent' : 'muted'}
      title="Notifications"
      subtitle={isOffline ? 'Cannot be changed offline' : subtitle}
      trailing={
        <Switch
          label="Notifications"
          value={notifyEnabled}
          disabled={isOffline}
          onValueChange={(value) =>
            setNotificationsEnabled(id, value).catch(showErrorToast)
          }
        />
      }
    />
  );
};
