import { router } from 'expo-router';
import { View } from 'react-native';

import { refreshCamera } from '@/actions/refresh';
import type { CameraStatus } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Skeleton } from '@/components/Skeleton';
import { Stat } from '@/components/Stat';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDataEstimate } from '@/helpers/amounts';
import {
  CARD_DISPLAY,
  getBatteryDisplay,
  SIGNAL_DISPLAY,
} from '@/helpers/status-display';
import type { ColorName } from '@/helpers/theme';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useDataUsage } from '@/hooks/use-data-usage';
import { useLoadState } from '@/hooks/use-load-state';

const STRIP_CLASSES =
  'min-h-11 flex-row flex-wrap content-center items-center justify-around gap-x-1 gap-y-1 px-1.5 py-2';

const Readings = ({ status }: { status: CameraStatus }) => {
  const { monthMB } = useDataUsage(status);
  // The readings of an offline camera are old, so only a fault keeps its colour.
  const getColor = (color: ColorName) =>
    status.online || color === 'danger' ? color : 'muted';
  const battery =
    typeof status.batteryPct === 'number' &&
    getBatteryDisplay(status.batteryPct, status.charging === true);
  const signal = SIGNAL_DISPLAY[status.signal];
  const card = CARD_DISPLAY[status.card];
  return (
    <Touchable
      accessibilityHint="Opens My Camera"
      onPress={() => router.navigate('/my-camera')}
      className={STRIP_CLASSES}
    >
      {battery && (
        <Stat name="Battery" {...battery} color={getColor(battery.color)} />
      )}
      <Stat name="Signal" {...signal} color={getColor(signal.color)} />
      <Stat
        name="Memory card"
        {...card}
        color={status.card === 'ok' ? 'muted' : card.color}
      />
      <Stat
        name="4G data this month"
        icon="swap-vertical"
        value={formatDataEstimate(monthMB)}
      />
    </Touchable>
  );
};

interface HealthStripProps {
  cameraId: string;
}

/** Battery, signal, card and data use. A press opens My Camera. */
export const HealthStrip = ({ cameraId }: HealthStripProps) => {
  const status = useCameraStatus(cameraId);
  const { error } = useLoadState(cameraId, 'status');

  if (status === undefined && error) {
    return (
      <Banner
        icon="cloud-alert-outline"
        title="Status could not be loaded"
        action={{ label: 'Retry', onPress: () => refreshCamera(cameraId) }}
        className="m-2"
      />
    );
  }
  if (!status) {
    return (
      <View className={STRIP_CLASSES}>
        {status === null ? (
          <Text variant="small" color="muted">
            Switch the camera on to see how it is doing.
          </Text>
        ) : (
          <Skeleton className="h-3 w-full rounded-full" />
        )}
      </View>
    );
  }

  return <Readings status={status} />;
};
