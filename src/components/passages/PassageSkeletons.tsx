import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

interface PassageSkeletonsProps {
  rowCount: number;
  compact?: boolean;
}

export const PassageSkeletons = ({
  rowCount,
  compact = false,
}: PassageSkeletonsProps) => (
  <View accessible role="progressbar" aria-label="Loading passages">
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} className="flex-row items-center gap-3 py-1.5">
        <Skeleton
          className={`aspect-video rounded-thumbnail ${compact ? 'w-[33.5%]' : 'w-[38%]'}`}
        />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3 w-24 rounded-full" />
          <Skeleton className="h-3 w-11/12 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      </View>
    ))}
  </View>
);
