import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { Passage } from '@/api/types';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { fitPhoto, NO_ZOOM, type Size, type Zoom } from '@/helpers/zoom';

interface PhotoPageProps {
  passage: Passage;
  isCurrent: boolean;
  viewport: Size;
  pageIndex: number;
  pagePosition: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

const PAGE_GAP = 12;

/** A neighbour shows its thumbnail, so that only the photos that the owner opens are downloaded. */
export const PhotoPage = ({
  passage,
  isCurrent,
  viewport,
  pageIndex,
  pagePosition,
  zoom,
}: PhotoPageProps) => {
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    const pageOffset =
      (pageIndex - pagePosition.get()) * (viewport.width + PAGE_GAP);
    return {
      transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      testID={isCurrent ? 'current-photo' : undefined}
      style={[styles.page, animatedStyle]}
    >
      <View style={fitPhoto(viewport)}>
        <PassagePhoto
          passage={passage}
          size={isCurrent ? 'photo' : 'thumb'}
          contentFit="contain"
          className="flex-1"
        />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
