import type { IconName } from './icons';
import type { ColorName } from './theme';

interface Display {
  value: string;
  icon: IconName;
  color: ColorName;
}

const LOW_BATTERY_PERCENT = 20;
const CRITICAL_BATTERY_PERCENT = 10;

export const SIGNAL_DISPLAY = {
  none: {
    value: 'None',
    icon: 'signal-cellular-outline',
    color: 'danger',
    barCount: 0,
  },
  weak: {
    value: 'Weak',
    icon: 'signal-cellular-1',
    color: 'warning',
    barCount: 1,
  },
  fair: {
    value: 'Fair',
    icon: 'signal-cellular-2',
    color: 'accent',
    barCount: 2,
  },
  good: {
    value: 'Good',
    icon: 'signal-cellular-3',
    color: 'accent',
    barCount: 3,
  },
} as const satisfies Record<string, Display & { barCount: number }>;

export const CARD_DISPLAY = {
  ok: { value: 'Card OK', icon: 'sd', color: 'accent' },
  full: { value: 'Card full', icon: 'sd', color: 'warning' },
  missing: { value: 'Card missing', icon: 'sd', color: 'danger' },
  error: { value: 'Card error', icon: 'sd', color: 'danger' },
} as const satisfies Record<string, Display>;

const getBatteryLevel = (percent: number) => {
  if (percent <= CRITICAL_BATTERY_PERCENT)
    return { level: 'outline', color: 'danger' } as const;
  if (percent <= LOW_BATTERY_PERCENT)
    return { level: 'low', color: 'warning' } as const;
  return { level: percent < 70 ? 'medium' : 'high', color: 'accent' } as const;
};

export const getBatteryDisplay = (
  percent: number,
  isCharging: boolean,
): Display => {
  const { level, color } = getBatteryLevel(percent);
  return {
    value: `${percent}%`,
    icon: isCharging ? `battery-charging-${level}` : `battery-${level}`,
    color,
  };
};
