import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import type { ColorName } from '@/helpers/theme';
import { useIsLargeText, useIsNarrowScreen } from '@/hooks/use-screen-space';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  /** Follows the title on its line. */
  badge?: ReactNode;
  subtitle?: string;
  /** Left out at large text sizes. */
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon disc. */
  leading?: ReactNode;
  /** A small button: after the text, or under it where the text needs the whole width. */
  action?: ButtonProps;
  /** Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  /** The state of a `checkbox` or `radio` row. */
  checked?: boolean;
  disabled?: boolean;
  className?: string;
}

export const Row = ({
  title,
  titleColor,
  badge,
  subtitle,
  icon,
  iconColor,
  leading,
  action,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="muted" />,
  role = 'button',
  checked,
  disabled,
  className = '',
}: RowProps) => {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const isActionBelow = isLargeText || isNarrow;
  const button = action && (
    <Button variant="secondary" size="small" {...action} />
  );
  const content = (
    <>
      {leading ??
        (icon && !isLargeText && <IconDisc icon={icon} color={iconColor} />)}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold" color={titleColor} className="shrink">
            {title}
          </Text>
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {isActionBelow && button && (
          <View className="items-start pb-1 pt-2">{button}</View>
        )}
      </View>
      {!isActionBelow && button}
      {trailing}
    </>
  );
  if (!onPress)
    return <View className={`${ROW_CLASSES} ${className}`}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className={`${ROW_CLASSES} ${className}`}
    >
      {content}
    </Touchable>
  );
};
