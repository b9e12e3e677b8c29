import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import { type ColorName, getTint } from '@/helpers/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  detail?: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** A one-line notice about a condition that lasts. */
export const Banner = ({
  icon,
  title,
  detail,
  color = 'warning',
  action,
  className = '',
}: BannerProps) => (
  <View
    role="status"
    className={`min-h-11 flex-row items-center gap-2 rounded-button pl-3.5 ${className}`}
    style={{ backgroundColor: getTint(color) }}
  >
    <Icon name={icon} size={18} color={color} />
    <View className="flex-1 flex-row flex-wrap gap-x-2 py-2">
      <Text limitScale variant="small" weight="semibold" color={color}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text limitScale variant="small" color="soft" className="shrink">
          {detail}
        </Text>
      )}
    </View>
    {action && (
      <Touchable
        onPress={action.onPress}
        className="min-h-11 justify-center px-3.5"
      >
        <Text limitScale variant="small" weight="semibold" color={color}>
          {action.label}
        </Text>
      </Touchable>
    )}
  </View>
);
