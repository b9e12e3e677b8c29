import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { colors } from '@/helpers/theme';
import { formatAge } from '@/helpers/time';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useNow } from '@/hooks/use-now';
import { useOnlineDisplay } from '@/hooks/use-online-display';
import { usePassages } from '@/hooks/use-passages';
import { useIsNarrowScreen } from '@/hooks/use-screen-space';
import { useStreamRestriction } from '@/hooks/use-stream-restriction';
import type { Camera } from '@/stores/cameras.store';

import { HealthStrip } from './HealthStrip';

const SCRIM_COLORS = [
  `${colors.background}00`,
  `${colors.background}cc`,
] as const;

interface CameraCardProps {
  camera: Camera;
}

/** The last photo, the online state, "Watch live" and the camera's health. */
export const CameraCard = ({ camera }: CameraCardProps) => {
  const status = useCameraStatus(camera.id);
  const onlineDisplay = useOnlineDisplay(camera);
  const restriction = useStreamRestriction(camera.id);
  const [lastPassage] = usePassages(camera.id);
  const now = useNow();
  const isNarrow = useIsNarrowScreen();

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
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={[0.6, 1]}
          style={StyleSheet.absoluteFill}
        />
        <StatusBadge {...onlineDisplay} className="self-start" />
        <View className="flex-row flex-wrap items-end justify-between gap-2">
          <Text variant="caption" className="min-w-24 flex-1 px-0.5">
            {lastPassage
              ? `Last photo ${formatAge(lastPassage.at, now)}`
              : 'No photo yet'}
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
