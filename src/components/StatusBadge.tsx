import { View } from 'react-native';

import type { ColorName } from '@/helpers/theme';

import { Dot } from './Dot';
import { Text } from './Text';

interface StatusBadgeProps {
  label: string;
  dotColor?: ColorName;
  className?: string;
}

/** A label with a status dot, legible on a photo or a card. */
export const StatusBadge = ({
  label,
  dotColor,
  className = '',
}: StatusBadgeProps) => (
  <View
    className={`min-h-7 flex-row items-center gap-1.5 rounded-full bg-background/75 px-2.5 py-1 ${className}`}
  >
    {dotColor && <Dot color={dotColor} />}
    <Text limitScale variant="caption" weight="semibold" className="shrink">
      {label}
    </Text>
  </View>
);
