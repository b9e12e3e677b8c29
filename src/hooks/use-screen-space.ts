import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.4;

export const useIsNarrowScreen = (): boolean =>
  useWindowDimensions().width < NARROW_WIDTH;

/** True when the system's text size leaves no room for decoration beside the text. */
export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
