import { View } from 'react-native';

import type { ButtonProps } from '@/components/Button';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { IconName } from '@/helpers/icons';
import { useAnnouncement } from '@/hooks/use-announcement';

interface PlayerMessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
}

/** Covers the picture with why it is not playing. */
export const PlayerMessage = ({
  title,
  message,
  icon,
  action,
}: PlayerMessageProps) => {
  useAnnouncement(title);
  return (
    <View
      role="status"
      className="absolute inset-0 items-center justify-center gap-1 bg-surface/85 px-5"
    >
      {icon && <Icon name={icon} size={28} color="soft" />}
      <Text weight="semibold" limitScale className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" color="soft" limitScale className="text-center">
          {message}
        </Text>
      )}
      {action && <Button size="small" className="mt-2" {...action} />}
    </View>
  );
};
