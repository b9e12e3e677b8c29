import { Badge } from '@/components/Badge';
import { useAnnouncement } from '@/hooks/use-announcement';

export const PendingBadge = () => {
  useAnnouncement('Pending');
  return <Badge label="Pending" icon="progress-clock" color="warning" />;
};
