import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from '@/helpers/icons';
import { type ColorName, colors } from '@/helpers/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the meaning. */
export const Icon = ({ name, size = 22, color = 'foreground' }: IconProps) => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    size={size}
    color={colors[color]}
  />
);
