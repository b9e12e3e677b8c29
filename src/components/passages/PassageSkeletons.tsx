import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

interface PassageSkeletonsProps {
  /** Home's three rows. Otherwise the whole tab: filters, activity strip, header and rows. */
  compact: boolean;
}

export const PassageSkeletons = ({ compact }: PassageSkeletonsProps) => (
  <View accessible role="progressbar" aria-label="Loading passages">
    {!compact && (
      <>
        <View className="h-11 flex-row items-center gap-1.5">
          <Skeleton className="h-[38px] w-11 rounded-full" />
          <Skeleton className="h-[38px] w-28 rounded-full" />
          <Skeleton className="h-[38px] w-28 rounded-full" />
        </View>
        <Skeleton className="mt-2 h-20 rounded-card" />
        <Skeleton className="mb-2.5 mt-4 h-4 w-16 rounded-full" />
      </>
    )}
    {Array.from({ length: compact ? 3 : 6 }, (_, index) => (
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
