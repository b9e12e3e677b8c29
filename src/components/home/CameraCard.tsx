import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { Scrim } from '@/components/Scrim';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { formatAge } from '@/helpers/time';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useHasSyncedPassages } from '@/hooks/use-has-synced-passages';
import { useNow } from '@/hooks/use-now';
import { useOnlineDisplay } from '@/hooks/use-online-display';
import { usePassages } from '@/hooks/use-passages';
import { useIsLargeText, useIsNarrowScreen } from '@/hooks/use-screen-space';
import { useStreamRestriction } from '@/hooks/use-stream-restriction';
import type { Camera } from '@/stores/cameras.store';

import { HealthStrip } from './HealthStrip';

interface CameraCardProps {
  camera: Camera;
}

/** The last photo, the online state, "Watch live" and the camera's health. */
export const CameraCard = ({ camera }: CameraCardProps) => {
  const status = useCameraStatus(camera.id);
  const onlineDisplay = useOnlineDisplay(camera);
  const restriction = useStreamRestriction(camera.id);
  const [lastPassage] = usePassages(camera.id);
  const hasSyncedPassages = useHasSyncedPassages(camera.id);
  const now = useNow();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <View
        className={`justify-between gap-6 p-3 ${isNarrow ? 'min-h-44' : 'min-h-[226px]'}`}
      >
        {lastPassage ? (
          <PassagePhoto
            passage={lastPassage}
            size="photo"
            className="absolute inset-0"
          />
        ) : (
          <View className="absolute inset-0 justify-center">
            <Illustration
              name={
                status?.online === false ? 'cameraOffline' : 'emptyPassages'
              }
            />
          </View>
        )}
        {lastPassage && status?.online === false && (
          <View className="absolute inset-0 bg-background/50" />
        )}
        <Scrim className="bottom-0 h-2/5 opacity-80" />
        <StatusBadge {...onlineDisplay} className="self-start" />
        <View
          className={`gap-2 ${isLargeText ? 'flex-col-reverse items-end' : 'flex-row items-end justify-between'}`}
        >
          <Text variant="caption" limitScale className="shrink px-0.5">
            {lastPassage && `Last photo ${formatAge(lastPassage.at, now)}`}
            {!lastPassage && hasSyncedPassages && 'No photo yet'}
          </Text>
          <Button
            label="Watch live"
            icon="play"
            size="pill"
            disabled={restriction !== undefined}
            accessibilityHint={restriction?.title}
            onPress={() => router.push(`/live/${camera.id}`)}
          />
        </View>
      </View>
      <HealthStrip cameraId={camera.id} />
    </Card>
  );
};
