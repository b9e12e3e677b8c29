import dayjs from 'dayjs';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';

import { refreshOtherViewing } from '@/actions/viewing';
import type { CameraStatus } from '@/api/types';
import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatDataEstimate } from '@/helpers/amounts';
import {
  getMonthForecast,
  getPlanUse,
  PLAN_LEVEL_COLORS,
} from '@/helpers/data-plan';
import { useDataPlan } from '@/hooks/use-data-plan';
import { useDataUsage } from '@/hooks/use-data-usage';
import { useNow } from '@/hooks/use-now';

import { Amount } from './Amount';
import { AmountRow } from './AmountRow';
import { DataPlanRow } from './DataPlanRow';
import { StatusCard } from './StatusCard';

interface DataCardProps {
  status: CameraStatus;
  linkedAt: string;
}

export const DataCard = ({ status, linkedAt }: DataCardProps) => {
  const { cameraId } = status;
  const usage = useDataUsage(status);
  const planGB = useDataPlan(cameraId);
  const now = useNow();
  useFocusEffect(
    useCallback(() => void refreshOtherViewing(cameraId), [cameraId]),
  );

  const planUse =
    planGB === undefined ? undefined : getPlanUse(usage.monthMB, planGB);
  const forecastMB = getMonthForecast(usage, linkedAt, now);
  const barMB = Math.max(usage.monthMB, planUse?.planMB ?? 1);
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
    {
      label: 'Live and replay on other phones',
      megabytes: usage.otherViewingMB,
      color: 'soft',
    },
  ] as const;

  return (
    <>
      <StatusCard
        title="4G data this month"
        trailing={
          planUse && (
            <Badge
              label={`${planUse.percent}% used`}
              color={PLAN_LEVEL_COLORS[planUse.level]}
            />
          )
        }
      >
        <Amount
          value={formatDataEstimate(usage.monthMB)}
          suffix={planUse && `of a ${planGB} GB plan`}
        />
        <ProgressBar
          label={planUse ? '4G plan used' : '4G data by source'}
          parts={sources.map(({ megabytes, color }) => ({
            fraction: megabytes / barMB,
            color,
          }))}
        />
        <View className="gap-1.5">
          {sources.map((source) => (
            <AmountRow key={source.label} {...source} />
          ))}
        </View>
        <View className="h-px bg-raised" />
        <View className="gap-1.5">
          <AmountRow label="Last 30 days" megabytes={usage.last30DaysMB} />
          <AmountRow
            label={`At this pace, by ${dayjs(now).endOf('month').format('D MMMM')}`}
            megabytes={forecastMB}
          />
        </View>
        {planUse &&
          planUse.level !== 'exceeded' &&
          forecastMB > planUse.planMB && (
            <Text variant="small" color="warning">
              That is more than the plan. Watch less, or lower the sensitivity,
              to make it last.
            </Text>
          )}
      </StatusCard>
      <DataPlanRow cameraId={cameraId} />
    </>
  );
};
