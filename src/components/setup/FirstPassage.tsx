import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { Passage } from '@/api/types';
import { Card } from '@/components/Card';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { Text } from '@/components/Text';
import { formatDay, formatTime } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';

interface FirstPassageProps {
  passage: Passage;
}

export const FirstPassage = ({ passage }: FirstPassageProps) => {
  const now = useNow();

  // The owner is walking, and may not be looking at the phone.
  useEffect(() => void notificationAsync(NotificationFeedbackType.Success), []);

  return (
    <Card>
      <PassagePhoto
        passage={passage}
        size="photo"
        className="aspect-video w-full"
      />
      <View className="gap-1 p-4">
        <Text variant="heading">{passage.sentence}</Text>
        <Text variant="small" color="muted">
          {`${formatDay(passage.at, now)} at ${formatTime(passage.at)}`}
        </Text>
      </View>
    </Card>
  );
};
