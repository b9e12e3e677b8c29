import { View } from 'react-native';

import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import type { IconName } from '@/helpers/icons';
import type { ColorName } from '@/helpers/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

interface WalkOutcomeProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

export const WalkOutcome = ({
  icon,
  color,
  title,
  message,
}: WalkOutcomeProps) => {
  useAnnouncement(title);
  return (
    <View className="items-center gap-2 pb-3 pt-5">
      <IconDisc icon={icon} color={color} size={64} />
      <Text role="heading" variant="title" className="pt-1.5 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
};
