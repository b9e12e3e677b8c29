import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { TabScreen } from '@/components/camera/TabScreen';
import { DayHeader } from '@/components/passages/DayHeader';
import { NoPassages } from '@/components/passages/NoPassages';
import { PassageRow } from '@/components/passages/PassageRow';
import { groupByDay } from '@/helpers/day-groups';
import { formatDay, formatTime } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';
import { usePassages } from '@/hooks/use-passages';

const PassageList = ({ cameraId }: { cameraId: string }) => {
  const passages = usePassages(cameraId);
  const now = useNow();
  if (passages.length === 0) {
    return (
      <View className="flex-1 overflow-hidden px-4">
        <NoPassages cameraId={cameraId} />
      </View>
    );
  }
  return (
    <FlashList
      data={groupByDay(passages).flatMap((group) => [group, ...group.items])}
      keyExtractor={(item) => ('id' in item ? item.id : String(item.dayStart))}
      getItemType={(item) => ('id' in item ? 'passage' : 'day')}
      renderItem={({ item }) =>
        'id' in item ? (
          <View className="px-4">
            <PassageRow passage={item} timeLabel={formatTime(item.at)} />
          </View>
        ) : (
          <DayHeader
            title={formatDay(item.dayStart, now)}
            passageCount={item.items.length}
          />
        )
      }
    />
  );
};

export const PassagesScreen = () => (
  <TabScreen title="Passages" scrollable={false}>
    {(camera) => <PassageList cameraId={camera.id} />}
  </TabScreen>
);
