import { runInBackground } from '@/actions/background';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { usePermission } from '@/hooks/use-permission';
import { getDeviceServices } from '@/services/device.service';

interface NotificationPermissionCardProps {
  title?: string;
  reason?: string;
}

/** Renders only while the system withholds the notification permission. */
export const NotificationPermissionCard = ({
  title = 'No alerts can arrive',
  reason = 'Permission needed',
}: NotificationPermissionCardProps) => {
  const { notifier, openSystemSettings } = getDeviceServices();
  const { state, requestPermission } = usePermission(notifier);
  if (state === undefined || state === 'granted') return null;

  const isBlocked = state === 'blocked';
  return (
    <Card className="py-1">
      <Row
        icon="bell-ring"
        iconColor="warning"
        title={title}
        subtitle={isBlocked ? 'Off in system settings' : reason}
        action={
          isBlocked
            ? {
                label: 'Open',
                'aria-label': 'Open system settings',
                onPress: () => runInBackground(openSystemSettings()),
              }
            : {
                label: 'Allow',
                'aria-label': 'Allow notifications',
                onPress: () => runInBackground(requestPermission()),
              }
        }
      />
    </Card>
  );
};
