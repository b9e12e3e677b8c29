import { View } from 'react-native';

import { type ColorName, colors } from '@/helpers/theme';

const BAR_HEIGHT_FRACTIONS = [0.4, 0.7, 1];

interface SignalBarsProps {
  /** The number of lit bars, from 0 to 3. */
  barCount: number;
  color?: ColorName;
  height?: number;
}

/** Decorative: the text beside the bars states the signal. */
export const SignalBars = ({
  barCount,
  color = 'accent',
  height = 40,
}: SignalBarsProps) => (
  <View aria-hidden className="flex-row items-end" style={{ gap: height / 10 }}>
    {BAR_HEIGHT_FRACTIONS.map((fraction, index) => (
      <View
        key={fraction}
        style={{
          width: height / 3,
          height: height * fraction,
          borderRadius: height / 10,
          backgroundColor: index < barCount ? colors[color] : colors.raised,
        }}
      />
    ))}
  </View>
);
