import type { CameraStatus } from '@/api/types';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { formatAge, formatDayAndTime } from '@/helpers/time';
import { useIsStatusOutdated } from '@/hooks/use-camera-status';
import { useNow } from '@/hooks/use-now';
import { useOnlineDisplay } from '@/hooks/use-online-display';
import type { Camera } from '@/stores/cameras.store';

interface ConnectionCardProps {
  camera: Camera;
  status: CameraStatus;
}

export const ConnectionCard = ({ camera, status }: ConnectionCardProps) => {
  const now = useNow(5000);
  const isOutdated = useIsStatusOutdated(camera.id);
  const { label, dotColor } = useOnlineDisplay(camera);
  return (
    <Card className="py-1.5">
      <Row
        icon={status.online ? 'cctv' : 'cctv-off'}
        iconColor={dotColor}
        title={
          status.online && !isOutdated
            ? `Online since ${formatDayAndTime(status.stateSince, now)}`
            : label
        }
        subtitle={
          isOutdated
            ? `Last known contact ${formatDayAndTime(status.lastSeen, now)}`
            : `Last contact ${formatAge(status.lastSeen, now)}`
        }
      />
    </Card>
  );
};
