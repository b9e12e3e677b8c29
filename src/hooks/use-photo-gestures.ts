import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  NO_ZOOM,
  panZoom,
  scaleZoom,
  type Size,
  type Zoom,
} from '@/helpers/zoom';

import { TRANSITION_DURATION_MS } from './use-transition-value';

/** -1 is the page on the left, 1 the page on the right. */
export type PageStep = -1 | 1;

interface PhotoGestureOptions {
  /** The zoom resets when it changes. */
  photoId: string;
  viewport: Size;
  /** The page in the middle of the viewport; fractional during a swipe. */
  pagePosition: SharedValue<number>;
  pageIndex: number;
  pageCount: number;
  onSwipe: (step: PageStep) => void;
}

const DOUBLE_TAP_SCALE = 2.5;
/** A swipe turns the page when its distance, extended at its speed for this long, passes the threshold. */
const SWIPE_PROJECTION_SECONDS = 0.15;
const SWIPE_THRESHOLD_PAGES = 0.3;
const OVERSCROLL_RATIO = 0.25;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise swipes between pages. */
export const usePhotoGestures = ({
  photoId,
  viewport,
  pagePosition,
  pageIndex,
  pageCount,
  onSwipe,
}: PhotoGestureOptions): {
  gesture: ComposedGesture;
  zoom: SharedValue<Zoom>;
} => {
  const zoom = useSharedValue(NO_ZOOM);
  const isSwiping = useSharedValue(false);

  useEffect(() => zoom.set(NO_ZOOM), [zoom, photoId, viewport]);

  const getFocus = (x: number, y: number) => {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  };

  const hasPage = (step: number) => {
    'worklet';
    return pageIndex + step >= 0 && pageIndex + step < pageCount;
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    if (isSwiping.get()) return;
    zoom.set(
      scaleZoom(zoom.get(), scaleChange, getFocus(focalX, focalY), viewport),
    );
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }, isSuccessful) => {
      if (!isSuccessful) return;
      const target =
        zoom.get().scale > 1
          ? NO_ZOOM
          : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, getFocus(x, y), viewport);
      zoom.set(withTiming({ ...target }, TIMING));
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(numberOfPointers === 1 && zoom.get().scale === 1);
    })
    .onChange(({ changeX, changeY, translationX }) => {
      if (!isSwiping.get()) {
        zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport));
        return;
      }
      const pages = -translationX / viewport.width;
      pagePosition.set(
        pageIndex +
          (hasPage(Math.sign(pages)) ? pages : pages * OVERSCROLL_RATIO),
      );
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      if (!isSwiping.get()) return;
      isSwiping.set(false);
      const pages =
        -(translationX + velocityX * SWIPE_PROJECTION_SECONDS) / viewport.width;
      const step = pages < 0 ? -1 : 1;
      if (
        isSuccessful &&
        Math.abs(pages) > SWIPE_THRESHOLD_PAGES &&
        hasPage(step)
      )
        scheduleOnRN(onSwipe, step);
      else pagePosition.set(withTiming(pageIndex, TIMING));
    });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoom };
};
