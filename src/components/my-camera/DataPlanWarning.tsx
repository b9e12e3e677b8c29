import { router } from 'expo-router';

import type { CameraStatus } from '@/api/types';
import { Banner } from '@/components/Banner';
import { getPlanUse, PLAN_LEVEL_COLORS } from '@/helpers/data-plan';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useDataPlan } from '@/hooks/use-data-plan';
import { useDataUsage } from '@/hooks/use-data-usage';

interface PlanBannerProps {
  status: CameraStatus;
  planGB: number;
}

const PlanBanner = ({ status, planGB }: PlanBannerProps) => {
  const { percent, level } = getPlanUse(useDataUsage(status).monthMB, planGB);
  if (level === 'normal') return null;
  return (
    <Banner
      icon="swap-vertical"
      color={PLAN_LEVEL_COLORS[level]}
      title={level === 'exceeded' ? '4G plan used up' : '4G plan running low'}
      detail={`${percent}% used`}
      action={{
        label: 'Details',
        onPress: () => router.navigate('/my-camera'),
      }}
    />
  );
};

interface DataPlanWarningProps {
  cameraId: string;
}

/** Renders only from 80% of a plan that the owner has entered. */
export const DataPlanWarning = ({ cameraId }: DataPlanWarningProps) => {
  const status = useCameraStatus(cameraId);
  const planGB = useDataPlan(cameraId);
  if (!status || planGB === undefined) return null;
  return <PlanBanner status={status} planGB={planGB} />;
};
