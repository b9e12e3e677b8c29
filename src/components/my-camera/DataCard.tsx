import { View } from 'react-native';

import type { CameraStatus } from '@/api/types';
import { ProgressBar } from '@/components/ProgressBar';
import { formatDataEstimate } from '@/helpers/amounts';
import { useDataUsage } from '@/hooks/use-data-usage';

import { Amount } from './Amount';
import { AmountRow } from './AmountRow';
import { StatusCard } from './StatusCard';

interface DataCardProps {
  status: CameraStatus;
}

export const DataCard = ({ status }: DataCardProps) => {
  const usage = useDataUsage(status);
  const sources = [
    {
      label: 'Reported by the camera',
      megabytes: usage.cameraMB,
      color: 'vehicle',
    },
    {
      label: 'Live and replay on this phone',
      megabytes: usage.viewingMB,
      color: 'warning',
    },
  ] as const;

  return (
    <StatusCard title="4G data this month">
      <Amount value={formatDataEstimate(usage.monthMB)} />
      <ProgressBar
        label="4G data by source"
        parts={sources.map(({ megabytes, color }) => ({
          fraction: megabytes / Math.max(1, usage.monthMB),
          color,
        }))}
      />
      <View className="gap-1.5">
        {sources.map((source) => (
          <AmountRow key={source.label} {...source} />
        ))}
      </View>
      <View className="h-px bg-raised" />
      <AmountRow label="Last 30 days" megabytes={usage.last30DaysMB} />
    </StatusCard>
  );
};
