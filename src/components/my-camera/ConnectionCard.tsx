import type { CameraStatus } from '@/api/types';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { formatAge, formatDayAndTime } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';
import { useOnlineDisplay } from '@/hooks/use-online-display';
import type { Camera } from '@/stores/cameras.store';

interface ConnectionCardProps {
  camera: Camera;
  status: CameraStatus;
}

export const ConnectionCard = ({ camera, status }: ConnectionCardProps) => {
  const now = useNow(5000);
  const { label, dotColor } = useOnlineDisplay(camera);
  return (
    <Card className="py-1.5">
      <Row
        icon={status.online ? 'cctv' : 'cctv-off'}
        iconColor={dotColor}
        title={
          label === 'Online'
            ? `Online since ${formatDayAndTime(status.stateSince, now)}`
            : label
        }
        subtitle={`Last contact ${formatAge(status.lastSeen, now)}`}
      />
    </Card>
  );
};
