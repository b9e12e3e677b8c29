import { View } from 'react-native';

import type { SignalQuality } from '@/api/types';
import { SignalBars } from '@/components/SignalBars';
import { Text } from '@/components/Text';
import { SIGNAL_DISPLAY } from '@/helpers/status-display';

import { StatusCard } from './StatusCard';

interface SignalCardProps {
  signal: SignalQuality;
}

export const SignalCard = ({ signal }: SignalCardProps) => {
  const { value, barCount, color } = SIGNAL_DISPLAY[signal];
  return (
    <StatusCard title="4G signal" className="flex-1">
      <View className="grow flex-row flex-wrap content-center items-center gap-3">
        <SignalBars barCount={barCount} color={color} />
        <Text variant="title">{value}</Text>
      </View>
    </StatusCard>
  );
};
