import { View } from 'react-native';

import type { SignalQuality } from '@/api/types';
import { Dot } from '@/components/Dot';
import { Text } from '@/components/Text';
import type { SignalReading } from '@/helpers/setup-phases';
import { formatAge } from '@/helpers/time';

import { READING_CONTENT } from './signal-content';

interface ReadingAgeProps {
  reading: SignalReading<SignalQuality>;
  isCurrent: boolean;
}

export const ReadingAge = ({ reading, isCurrent }: ReadingAgeProps) => {
  const age = formatAge(0, reading.ageMs);
  const quality = READING_CONTENT[reading.signal].title.toLowerCase();
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-background px-3 py-1.5">
      <Dot color={isCurrent ? 'accent' : 'muted'} />
      <Text
        variant="caption"
        weight="semibold"
        color={isCurrent ? 'foreground' : 'muted'}
        tabular
        className="shrink"
      >
        {isCurrent
          ? `Measured by the camera ${age}`
          : `Last reading: ${quality}, ${age}`}
      </Text>
    </View>
  );
};
