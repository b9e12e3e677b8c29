import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on a small phone, where a screen's main action needs the room. */
export const useIsShortWindow = (): boolean =>
  useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
