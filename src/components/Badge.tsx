import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import { type ColorName, getTint } from '@/helpers/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
  size?: 'small' | 'large';
  className?: string;
}

/** A label on a tint of its own colour. */
export const Badge = ({
  label,
  color,
  icon,
  size = 'small',
  className = '',
}: BadgeProps) => {
  const isLarge = size === 'large';
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full py-1 ${isLarge ? 'px-3' : 'px-2'} ${className}`}
      style={{ backgroundColor: getTint(color) }}
    >
      {icon && <Icon name={icon} size={isLarge ? 16 : 14} color={color} />}
      <Text
        variant={isLarge ? 'small' : 'caption'}
        weight="semibold"
        color={color}
      >
        {label}
      </Text>
    </View>
  );
};
