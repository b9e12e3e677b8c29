import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import type { ColorName } from '@/helpers/theme';
import { useIsNarrowScreen } from '@/hooks/use-screen-space';

import { Icon } from './Icon';
import { Text } from './Text';

export interface StatProps {
  /** What is measured; read by screen readers before `value`. */
  name: string;
  value: string;
  icon: IconName;
  color?: ColorName;
}

/** One reading in the strip under a picture. */
export const Stat = ({ name, value, icon, color = 'muted' }: StatProps) => {
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${value}`}
      className="flex-row items-center gap-1"
    >
      <Icon name={icon} size={isNarrow ? 14 : 18} color={color} />
      <Text
        variant={isNarrow ? 'caption' : 'small'}
        weight="semibold"
        color="soft"
      >
        {value}
      </Text>
    </View>
  );
};
