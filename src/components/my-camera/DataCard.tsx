import type { CameraStatus } from '@/api/types';
import { formatDataEstimate } from '@/helpers/amounts';

import { Amount } from './Amount';
import { AmountRow } from './AmountRow';
import { StatusCard } from './StatusCard';

interface DataCardProps {
  status: CameraStatus;
}

export const DataCard = ({ status }: DataCardProps) => (
  <StatusCard title="4G data this month">
    <Amount value={formatDataEstimate(status.dataMonthMB)} />
    <AmountRow label="Last 30 days" megabytes={status.data30dMB} />
  </StatusCard>
);
