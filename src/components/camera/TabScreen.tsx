import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { PullToRefresh } from '@/components/PullToRefresh';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsNarrowScreen } from '@/hooks/use-screen-space';
import { useSelectedCamera } from '@/hooks/use-selected-camera';
import type { Camera } from '@/stores/cameras.store';
import { useFullScreenStore } from '@/stores/full-screen.store';

import { CameraPicker } from './CameraPicker';
import { CameraSwitcher } from './CameraSwitcher';
import { RevokedState } from './RevokedState';

interface TabScreenProps {
  /** Without a title, the header is Home's camera switcher. */
  title?: string;
  scrollable?: boolean;
  children: (camera: Camera) => ReactNode;
}

/** The frame of a tab. Its content remounts for each camera, so no state crosses between cameras. */
export const TabScreen = ({ title, scrollable, children }: TabScreenProps) => {
  const camera = useSelectedCamera();
  const isFocused = useIsFocused();
  const isFullScreen = useFullScreenStore((state) => state.isFullScreen);
  const isNarrow = useIsNarrowScreen();
  if (!camera) return null;

  const header = (
    <>
      <OfflineBanner cameraId={camera.id} />
      {title === undefined ? (
        <CameraSwitcher selectedCameraId={camera.id} />
      ) : (
        <View className="flex-row items-center justify-between gap-3 px-4 py-2">
          <Text
            role="heading"
            variant={isNarrow ? 'subtitle' : 'title'}
            limitScale
            className="shrink-0"
          >
            {title}
          </Text>
          <CameraPicker selectedCamera={camera} />
        </View>
      )}
    </>
  );

  // A browser only stacks the inactive tabs behind, where the keyboard could still reach them.
  return (
    <View className={isFocused ? 'flex-1' : 'web:invisible flex-1'}>
      <Screen
        hasTabBar
        header={!isFullScreen && header}
        scrollable={camera.isRevoked || scrollable}
        contentKey={camera.id}
        refreshControl={<PullToRefresh cameraId={camera.id} />}
      >
        {camera.isRevoked ? <RevokedState camera={camera} /> : children(camera)}
      </Screen>
    </View>
  );
};
