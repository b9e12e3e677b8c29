import { router } from 'expo-router';
import { View } from 'react-native';

import { selectCamera } from '@/actions/cameras';
import type { Passage } from '@/api/types';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { getPassageReplayTime } from '@/helpers/replay-passages';
import { useStreamRestriction } from '@/hooks/use-stream-restriction';

interface PassageActionsProps {
  passage: Passage;
}

export const PassageActions = ({ passage }: PassageActionsProps) => {
  const restriction = useStreamRestriction(passage.cameraId);

  const openReplay = () => {
    selectCamera(passage.cameraId);
    router.dismissTo({
      pathname: '/replay',
      params: { at: getPassageReplayTime(passage.at) },
    });
  };

  return (
    <View className="gap-2">
      {restriction && (
        <Text variant="small" color="muted" className="text-center">
          {restriction.title}
        </Text>
      )}
      <Button
        label="Watch in replay"
        icon="history"
        disabled={!!restriction}
        onPress={openReplay}
      />
      <Button
        label="Watch live"
        icon="play"
        variant="secondary"
        disabled={!!restriction}
        onPress={() => router.push(`/live/${passage.cameraId}`)}
      />
    </View>
  );
};
