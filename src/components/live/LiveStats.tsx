import { View } from 'react-native';

import { Stat } from '@/components/Stat';
import { formatDataEstimate } from '@/helpers/amounts';
import { getBatteryDisplay, SIGNAL_DISPLAY } from '@/helpers/status-display';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useLiveCountdown } from '@/hooks/use-live-countdown';
import type { LivePlayback } from '@/hooks/use-live-playback';

interface LiveStatsProps {
  playback: LivePlayback;
}

export const LiveStats = ({ playback }: LiveStatsProps) => {
  const status = useCameraStatus(playback.cameraId);
  const countdown = useLiveCountdown(playback);
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-around gap-x-2 gap-y-1 bg-surface px-2 py-3">
      <Stat name="Time" icon="timer-outline" value={`${countdown} left`} />
      {status && <Stat name="4G signal" {...SIGNAL_DISPLAY[status.signal]} />}
      {typeof status?.batteryPct === 'number' && (
        <Stat
          name="Battery"
          {...getBatteryDisplay(status.batteryPct, status.charging === true)}
        />
      )}
      <Stat
        name="4G data used"
        icon="swap-vertical"
        value={formatDataEstimate(playback.viewedMB)}
      />
    </View>
  );
};
