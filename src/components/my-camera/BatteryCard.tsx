import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { getBatteryDisplay } from '@/helpers/status-display';

import { StatusCard } from './StatusCard';

interface BatteryCardProps {
  percent: number;
  /** Undefined when the camera does not report it. */
  isCharging?: boolean;
}

export const BatteryCard = ({ percent, isCharging }: BatteryCardProps) => {
  const { value, icon, color } = getBatteryDisplay(percent, false);
  return (
    <StatusCard title="Battery" className="flex-1">
      <View className="grow flex-row flex-wrap items-center gap-2.5">
        <ProgressRing fraction={percent / 100} color={color}>
          {isCharging ? (
            <Icon name="white-balance-sunny" color="warning" />
          ) : (
            <Icon name={icon} color={color} />
          )}
        </ProgressRing>
        <View className="shrink">
          <Text variant="title">{value}</Text>
          {isCharging !== undefined && (
            <Text variant="caption" color="muted">
              {isCharging ? 'Charging' : 'On battery'}
            </Text>
          )}
        </View>
      </View>
    </StatusCard>
  );
};
