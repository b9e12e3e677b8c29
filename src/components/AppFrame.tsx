import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/helpers/theme';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';
import { useDoubleTapStore } from '@/stores/double-tap.store';
import { useFullScreenStore } from '@/stores/full-screen.store';

export const DOUBLE_TAP_MS = 400;

/** A centred portrait column, or the whole landscape display in full screen. */
export const AppFrame = ({ children }: PropsWithChildren) => {
  const isFullScreen = useFullScreenStore((state) => state.isFullScreen);
  const { replacementCount } = useDoubleTapStore();
  const isIgnoringTaps = useHasJustChanged(replacementCount, DOUBLE_TAP_MS);

  useEffect(() => {
    // A display that cannot rotate rejects; the layouts work in either orientation.
    lockAsync(
      isFullScreen ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
    ).catch(() => {});
  }, [isFullScreen]);

  return (
    <View className="flex-1 items-center bg-background">
      <StatusBar style="light" hidden={isFullScreen} />
      <View
        className="w-full flex-1"
        style={isFullScreen ? undefined : { maxWidth: MAX_CONTENT_WIDTH }}
      >
        {children}
      </View>
      {isIgnoringTaps && (
        <View
          testID="tap-blocker"
          className="absolute inset-0"
          collapsable={false}
        />
      )}
    </View>
  );
};
