import type { PropsWithChildren } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { PlayerLayout } from '@/components/player/PlayerLayout';
import { PullToRefresh } from '@/components/PullToRefresh';
import { ScrollContent } from '@/components/ScrollContent';
import { useFullScreen } from '@/hooks/use-full-screen';
import type { ReplayPlayback } from '@/hooks/use-replay-playback';

import { PlayPauseButton } from './PlayPauseButton';
import { ReplayPlayer } from './ReplayPlayer';
import { ReplayRail } from './ReplayRail';

interface ReplayLayoutProps extends PropsWithChildren {
  playback: ReplayPlayback;
}

/** The player, with `children` scrolling under it in portrait. */
export const ReplayLayout = ({ playback, children }: ReplayLayoutProps) => {
  const fullScreen = useFullScreen();
  const insets = useSafeAreaInsets();
  // The tab's frame has taken the top safe area, and the tab bar, while shown, the bottom one.
  return (
    <SafeAreaInsetsContext.Provider
      value={{
        ...insets,
        top: 0,
        bottom: fullScreen.isFullScreen ? insets.bottom : 0,
      }}
    >
      <PlayerLayout
        isFullScreen={fullScreen.isFullScreen}
        header={null}
        picture={<ReplayPlayer playback={playback} fullScreen={fullScreen} />}
        leftRail={<ReplayRail playback={playback} fullScreen={fullScreen} />}
        rightRail={<PlayPauseButton playback={playback} size="large" />}
      >
        <ScrollContent
          spacingClassName="gap-3 py-3"
          refreshControl={<PullToRefresh cameraId={playback.cameraId} />}
        >
          {children}
        </ScrollContent>
      </PlayerLayout>
    </SafeAreaInsetsContext.Provider>
  );
};
