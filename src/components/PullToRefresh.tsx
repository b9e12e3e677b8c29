import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { refreshCamera } from '@/actions/refresh';
import { colors } from '@/helpers/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  cameraId: string;
}

/** A `refreshControl`. On Android the scroll view passes itself in `props`, as `children`. */
export const PullToRefresh = ({ cameraId, ...props }: PullToRefreshProps) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshContent = async () => {
    setIsRefreshing(true);
    await refreshCamera(cameraId);
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
};
