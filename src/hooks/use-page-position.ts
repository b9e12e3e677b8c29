import { useLayoutEffect, useRef } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from './use-transition-value';

/** Follows `pageIndex`: slides when another page is selected, and jumps when the list shifts under the same page. */
export const usePagePosition = (
  pageId: string,
  pageIndex: number,
): SharedValue<number> => {
  const position = useSharedValue(pageIndex);
  const previousPageId = useRef(pageId);

  useLayoutEffect(() => {
    const isSamePage = previousPageId.current === pageId;
    previousPageId.current = pageId;
    position.set(
      isSamePage
        ? pageIndex
        : withTiming(pageIndex, { duration: TRANSITION_DURATION_MS }),
    );
  }, [position, pageId, pageIndex]);

  return position;
};
