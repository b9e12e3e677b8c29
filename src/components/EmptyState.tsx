import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import type { ColorName } from '@/helpers/theme';

import { Button, type ButtonProps } from './Button';
import { IconDisc } from './IconDisc';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

export interface EmptyStateProps {
  title: string;
  message: string;
  illustration?: IllustrationName;
  icon?: IconName;
  iconColor?: ColorName;
  action?: ButtonProps;
}

/** Fills the free space with what happened and what to do next. */
export const EmptyState = ({
  title,
  message,
  illustration,
  icon,
  iconColor = 'muted',
  action,
}: EmptyStateProps) => (
  <View className="grow items-center justify-center gap-5 px-2 py-6">
    {illustration && <Illustration name={illustration} />}
    {icon && <IconDisc icon={icon} color={iconColor} size={64} />}
    <View className="gap-2">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
    {action && (
      <Button
        variant="secondary"
        size="small"
        className="min-w-32"
        {...action}
      />
    )}
  </View>
);
