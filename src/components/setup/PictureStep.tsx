import { router } from 'expo-router';
import { View } from 'react-native';

import { STOPPED_PHASES } from '@/actions/live';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LivePlayer } from '@/components/live/LivePlayer';
import { MuteButton } from '@/components/player/MuteButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useLivePlayback } from '@/hooks/use-live-playback';

import { SetupStep, type SetupStepProps } from './SetupStep';

export const PictureStep = ({ camera, onContinue }: SetupStepProps) => {
  const playback = useLivePlayback(camera.id);
  const { phase, restriction } = playback;
  const hasShownPicture =
    !restriction && (phase === 'playing' || phase === 'expired');

  const openFullScreen = () =>
    router.push({
      pathname: '/live/[cameraId]',
      params: { cameraId: camera.id, layout: 'full-screen' },
    });

  return (
    <SetupStep
      title="Check the picture"
      message="Turn the camera until you see what matters most."
      keepAwake={!restriction && !STOPPED_PHASES.includes(phase)}
      footer={
        <Button
          label={hasShownPicture ? 'The picture looks good' : 'Continue anyway'}
          variant={hasShownPicture ? 'primary' : 'secondary'}
          onPress={onContinue}
        />
      }
    >
      <Card className="aspect-video w-full">
        <LivePlayer playback={playback}>
          {phase === 'playing' && (
            <View className="absolute bottom-2 right-2 flex-row gap-2">
              <MuteButton
                isMuted={playback.isMuted}
                variant="overlay"
                onPress={playback.toggleMute}
              />
              <IconButton
                icon="fullscreen"
                label="Full screen"
                variant="overlay"
                onPress={openFullScreen}
              />
            </View>
          )}
        </LivePlayer>
      </Card>
      <RowGroup>
        <Row
          icon="gate"
          title="Keep the gate in view"
          subtitle="That is where visitors arrive."
        />
        <Row
          icon="white-balance-sunny"
          iconColor="warning"
          title="Avoid facing the low sun"
          subtitle="Glare hides what passes."
        />
      </RowGroup>
    </SetupStep>
  );
};
