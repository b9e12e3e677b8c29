import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import { type ColorName, getTint } from '@/helpers/theme';

import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export const IconDisc = ({
  icon,
  color = 'accent',
  size = 40,
}: IconDiscProps) => (
  <View
    className="items-center justify-center rounded-full"
    style={{ width: size, height: size, backgroundColor: getTint(color) }}
  >
    <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
  </View>
);
