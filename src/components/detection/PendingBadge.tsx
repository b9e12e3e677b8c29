import { Badge } from '@/components/Badge';

export const PendingBadge = () => (
  <Badge label="Pending" icon="progress-clock" color="warning" />
);
