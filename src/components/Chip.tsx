import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import type { ColorName } from '@/helpers/theme';

import { Dot } from './Dot';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one option of a radio group. */
  selected?: boolean;
  dotColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  count?: number;
  className?: string;
  'aria-label'?: string;
}

export const Chip = ({
  label,
  selected,
  dotColor,
  icon,
  iconColor = 'soft',
  trailingIcon,
  count,
  className = '',
  ...props
}: ChipProps) => (
  <Touchable
    role={selected === undefined ? 'button' : 'radio'}
    aria-checked={selected}
    className={`min-h-11 justify-center ${className}`}
    {...props}
  >
    <View
      className={`min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1 ${selected ? 'bg-foreground' : 'bg-surface'}`}
    >
      {dotColor && <Dot color={dotColor} />}
      {icon && (
        <Icon
          name={icon}
          size={17}
          color={selected ? 'background' : iconColor}
        />
      )}
      <Text
        limitScale
        variant="small"
        weight="semibold"
        color={selected ? 'background' : 'soft'}
        numberOfLines={1}
        ellipsizeMode="middle"
        className="shrink"
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text
          limitScale
          variant="small"
          weight="medium"
          color={selected ? 'background' : 'muted'}
          tabular
        >
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
    </View>
  </Touchable>
);
