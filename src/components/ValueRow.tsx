import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import { useIsLargeText } from '@/hooks/use-screen-space';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueRowProps {
  label: string;
  value?: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

/** A setting with its current value; a press opens its editor. */
export const ValueRow = ({
  label,
  value,
  onPress,
  icon = 'chevron-right',
  disabled = false,
}: ValueRowProps) => {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}: ${value}`}
      disabled={disabled}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 px-4 py-2.5"
    >
      <View
        className={
          isLargeText ? 'flex-1' : 'flex-1 flex-row items-center gap-2'
        }
      >
        <Text color="muted">{label}</Text>
        {value !== undefined && (
          <Text
            weight="semibold"
            color={disabled ? 'muted' : 'foreground'}
            className={isLargeText ? '' : 'flex-1 text-right'}
          >
            {value}
          </Text>
        )}
      </View>
      <Icon name={icon} size={20} color={disabled ? 'inactive' : 'muted'} />
    </Touchable>
  );
};
