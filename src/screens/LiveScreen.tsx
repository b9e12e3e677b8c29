import { useLocalSearchParams } from 'expo-router';
import { ScrollView } from 'react-native';

import { RestrictionState } from '@/components/camera/RestrictionState';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Header } from '@/components/Header';
import { LiveControls } from '@/components/live/LiveControls';
import { LivePlayer } from '@/components/live/LivePlayer';
import { LiveRail } from '@/components/live/LiveRail';
import { LiveStats } from '@/components/live/LiveStats';
import { PlayerLayout } from '@/components/player/PlayerLayout';
import { Screen } from '@/components/Screen';
import { TalkRail } from '@/components/talk/TalkRail';
import { goBack } from '@/hooks/navigation';
import { useCamera } from '@/hooks/use-camera';
import { useFullScreen } from '@/hooks/use-full-screen';
import { useLivePlayback } from '@/hooks/use-live-playback';
import { useTalk } from '@/hooks/use-talk';

export const LiveScreen = () => {
  const { cameraId, layout } = useLocalSearchParams<{
    cameraId: string;
    layout?: 'full-screen';
  }>();
  const camera = useCamera(cameraId);
  const playback = useLivePlayback(cameraId);
  const talk = useTalk(playback);
  const { isFullScreen, enterFullScreen, exitFullScreen } = useFullScreen(
    layout === 'full-screen' ? goBack : undefined,
  );
  const { restriction } = playback;
  const header = (
    <Header
      title={camera?.name}
      backIcon="chevron-down"
      backLabel="Close live view"
    />
  );

  if (restriction && !isFullScreen) {
    return (
      <Screen header={header}>
        <RestrictionState restriction={restriction} />
      </Screen>
    );
  }

  return (
    <>
      <PlayerLayout
        isFullScreen={isFullScreen}
        header={header}
        picture={
          <LivePlayer
            playback={playback}
            label={isFullScreen ? camera?.name : undefined}
          />
        }
        leftRail={
          <LiveRail playback={playback} onExitFullScreen={exitFullScreen} />
        }
        rightRail={<TalkRail talk={talk} />}
      >
        <ScrollView
          contentContainerClassName="grow"
          alwaysBounceVertical={false}
        >
          <LiveStats playback={playback} />
          <LiveControls
            playback={playback}
            talk={talk}
            onEnterFullScreen={enterFullScreen}
          />
        </ScrollView>
      </PlayerLayout>
      <ConfirmSheet
        visible={playback.phase === 'expired'}
        icon="timer-outline"
        title="Continue?"
        message="Live view stops after 5 minutes to save the camera’s battery and 4G data."
        confirmLabel="Continue watching"
        cancelLabel="Close"
        onConfirm={playback.controller.start}
        onClose={goBack}
      />
    </>
  );
};
