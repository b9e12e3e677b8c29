import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const RAIL_CLASSES = 'items-center px-1 py-4';
/** Stands in for a safe area at an edge that has none. */
const MIN_EDGE_MARGIN = 4;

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
  return (
    <View
      className={`flex-1 ${isFullScreen ? 'flex-row bg-surface' : 'bg-background'}`}
      style={
        isFullScreen
          ? {
              paddingLeft: Math.max(insets.left, MIN_EDGE_MARGIN),
              paddingRight: Math.max(insets.right, MIN_EDGE_MARGIN),
            }
          : { paddingTop: insets.top, paddingBottom: insets.bottom }
      }
    >
      {isFullScreen ? (
        <View className={`${RAIL_CLASSES} justify-between`}>{leftRail}</View>
      ) : (
        header
      )}
      <View
        className={
          isFullScreen ? 'flex-1 items-center justify-center bg-black' : ''
        }
      >
        <View className="aspect-video max-h-full w-full">{picture}</View>
      </View>
      {isFullScreen ? (
        <View className={`${RAIL_CLASSES} justify-center`}>{rightRail}</View>
      ) : (
        children
      )}
    </View>
  );
};
