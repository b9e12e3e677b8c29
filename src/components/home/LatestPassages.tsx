import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { NoPassages } from '@/components/passages/NoPassages';
import { PassageRow } from '@/components/passages/PassageRow';
import { Text } from '@/components/Text';
import { isPassageUnseen } from '@/helpers/seen-passages';
import { formatDayAndTime } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';
import { usePassages } from '@/hooks/use-passages';
import { useSeenPassages } from '@/hooks/use-seen-passages';
import type { Camera } from '@/stores/cameras.store';

const LATEST_PASSAGE_COUNT = 3;

interface LatestPassagesProps {
  camera: Camera;
}

export const LatestPassages = ({ camera }: LatestPassagesProps) => {
  const passages = usePassages(camera.id).slice(0, LATEST_PASSAGE_COUNT);
  const seen = useSeenPassages(camera);
  const now = useNow();
  return (
    <View className="-mt-1.5">
      <View className="min-h-11 flex-row items-center justify-between pl-1">
        <Text role="heading" variant="heading" className="shrink">
          Latest passages
        </Text>
        {passages.length > 0 && (
          <Button
            label="See all"
            variant="link"
            size="small"
            className="-mr-3"
            onPress={() => router.navigate('/passages')}
          />
        )}
      </View>
      {passages.length === 0 && <NoPassages cameraId={camera.id} compact />}
      {passages.map((passage) => (
        <PassageRow
          key={passage.id}
          passage={passage}
          isUnseen={isPassageUnseen(seen, passage)}
          timeLabel={formatDayAndTime(passage.at, now)}
          compact
        />
      ))}
    </View>
  );
};
