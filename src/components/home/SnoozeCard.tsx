import { endSnooze } from '@/actions/camera-settings';
import { showErrorToast } from '@/actions/error-toast';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { formatSnoozeEnd, getActiveSnoozeEnd } from '@/helpers/snooze';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import type { Camera } from '@/stores/cameras.store';

interface SnoozeCardProps {
  camera: Camera;
}

/** Renders only during a snooze. */
export const SnoozeCard = ({ camera }: SnoozeCardProps) => {
  const isOffline = useIsOffline();
  const now = useNow();
  const snoozeEnd = getActiveSnoozeEnd(camera.snoozedUntil, now);
  if (!snoozeEnd) return null;
  return (
    <Card className="py-1">
      <Row
        icon="bell-sleep"
        iconColor="warning"
        title={`Snoozed until ${formatSnoozeEnd(snoozeEnd, now)}`}
        subtitle={
          isOffline ? 'Cannot be ended offline' : 'Passages are still listed'
        }
        action={{
          label: 'End',
          'aria-label': 'End snooze',
          disabled: isOffline,
          onPress: () => endSnooze(camera.id).catch(showErrorToast),
        }}
      />
    </Card>
  );
};
