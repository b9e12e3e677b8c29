import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './Icon';
import { Text } from './Text';

export interface InlineMessageProps {
  title: string;
  advice?: string;
}

/** An error beside the control that caused it. */
export const InlineMessage = ({ title, advice }: InlineMessageProps) => {
  useAnnouncement(title);
  return (
    <View role="alert" className="flex-row gap-2 px-1">
      <Icon name="alert-circle" size={18} color="danger" />
      <View className="flex-1">
        <Text variant="small" weight="semibold" color="danger">
          {title}
        </Text>
        {advice !== undefined && (
          <Text variant="small" color="muted">
            {advice}
          </Text>
        )}
      </View>
    </View>
  );
};
