import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PlayerLayoutProps extends PropsWithChildren {
  isFullScreen: boolean;
  picture: ReactNode;
  /** Above the picture in portrait; `children` go below it. */
  header: ReactNode;
  leftRail: ReactNode;
  rightRail?: ReactNode;
}

/** Portrait, or the picture between two rails. `picture` keeps its tree position, so switching never remounts it. */
export const PlayerLayout = ({
  isFullScreen,
  picture,
  header,
  leftRail,
  rightRail,
  children,
}: PlayerLayoutProps) => {
  const insets = useSafeAreaInsets();
  const rail = 'min-w-20 items-center px-2 py-4';
  return (
    <View
      className={`flex-1 ${isFullScreen ? 'flex-row bg-surface' : 'bg-background'}`}
      style={
        isFullScreen
          ? { paddingLeft: insets.left, paddingRight: insets.right }
          : { paddingTop: insets.top, paddingBottom: insets.bottom }
      }
    >
      {isFullScreen ? (
        <View className={`${rail} justify-between`}>{leftRail}</View>
      ) : (
        header
      )}
      <View className={isFullScreen ? 'flex-1' : 'aspect-video w-full'}>
        {picture}
      </View>
      {isFullScreen ? (
        <View className={`${rail} justify-center`}>{rightRail}</View>
      ) : (
        children
      )}
    </View>
  );
};
