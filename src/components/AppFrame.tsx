import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/helpers/theme';
import { useFullScreenStore } from '@/stores/full-screen.store';

/** A centred portrait column, or the whole landscape display in full screen. */
export const AppFrame = ({ children }: PropsWithChildren) => {
  const isFullScreen = useFullScreenStore((state) => state.isFullScreen);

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
    </View>
  );
};
