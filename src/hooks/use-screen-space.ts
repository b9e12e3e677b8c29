import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.4;

export const useIsNarrowScreen = (): boolean =>
  useWindowDimensions().width < NARROW_WIDTH;

export const useIsShortWindow = (): boolean =>
  useWindowDimensions().height < SHORT_HEIGHT;

/** True when the system's text size leaves no room for decoration beside the text. */
export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
