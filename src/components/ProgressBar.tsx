import { View } from 'react-native';

import { clampFraction } from '@/helpers/amounts';
import { type ColorName, colors } from '@/helpers/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** Drawn end to end; each `fraction` is a share of the whole track. */
  parts: { fraction: number; color: ColorName }[];
}

export const ProgressBar = ({ label, parts }: ProgressBarProps) => {
  const totalFraction = parts.reduce((sum, part) => sum + part.fraction, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampFraction(totalFraction) * 100)}
      className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-raised"
    >
      {parts
        .filter((part) => part.fraction > 0)
        .map(({ fraction, color }) => (
          <View
            key={color}
            className="shrink"
            style={{
              width: `${fraction * 100}%`,
              backgroundColor: colors[color],
            }}
          />
        ))}
    </View>
  );
};
