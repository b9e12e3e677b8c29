import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clampFraction } from '@/helpers/amounts';
import { type ColorName, colors } from '@/helpers/theme';

const STROKE_WIDTH = 5;

interface ProgressRingProps extends PropsWithChildren {
  fraction: number;
  size?: number;
  color?: ColorName;
}

/** Decorative: `children`, or the text beside the ring, state the value. */
export const ProgressRing = ({
  fraction,
  size = 56,
  color = 'accent',
  children,
}: ProgressRingProps) => {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View
        aria-hidden
        className="absolute inset-0"
        style={{ transform: [{ rotate: '-90deg' }] }}
      >
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.raised} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            strokeDashoffset={circumference * (1 - clampFraction(fraction))}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};
