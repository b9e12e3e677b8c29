import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  const { width, height } = useWindowDimensions();
  // A display that does not rotate, such as a tablet's, has its rails above and below the picture.
  const isLandscape = isFullScreen && width > height;
  const railClassName = isLandscape
    ? 'items-center px-1 py-4'
    : 'flex-row items-center px-4 py-1';

  return (
    <View
      className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'} ${isFullScreen ? 'bg-surface' : 'bg-background'}`}
      style={
        isLandscape
          ? {
              paddingLeft: Math.max(insets.left, MIN_EDGE_MARGIN),
              paddingRight: Math.max(insets.right, MIN_EDGE_MARGIN),
            }
          : { paddingTop: insets.top, paddingBottom: insets.bottom }
      }
    >
      {isFullScreen ? (
        <View className={`${railClassName} justify-between`}>{leftRail}</View>
      ) : (
        header
      )}
      <View
        className={
          isFullScreen ? 'flex-1 items-center justify-center bg-black' : ''
        }
        style={isLandscape && { paddingBottom: insets.bottom }}
      >
        <View className="aspect-video max-h-full w-full">{picture}</View>
      </View>
      {isFullScreen ? (
        <View className={`${railClassName} justify-center gap-4`}>
          {rightRail}
        </View>
      ) : (
        children
      )}
    </View>
  );
};
