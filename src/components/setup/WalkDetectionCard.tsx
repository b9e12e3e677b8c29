import { changeDetection } from '@/actions/detection';
import { restartWalkCountdown } from '@/actions/setup';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetectionFailure } from '@/components/detection/DetectionFailure';
import { PendingBadge } from '@/components/detection/PendingBadge';
import { Row } from '@/components/Row';
import { getPendingNotes } from '@/helpers/detection-display';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useDetection } from '@/hooks/use-detection';
import { useIsOffline } from '@/hooks/use-is-offline';

interface WalkDetectionCardProps {
  cameraId: string;
}

/** Renders until detection is both requested and confirmed to be on. */
export const WalkDetectionCard = ({ cameraId }: WalkDetectionCardProps) => {
  const detection = useDetection(cameraId);
  const isCameraOnline = useCameraStatus(cameraId)?.online === true;
  const isPhoneOffline = useIsOffline();
  if (!detection || (detection.enabled && detection.confirmedSettings.enabled))
    return null;

  const enableDetection = () => {
    void changeDetection(cameraId, { enabled: true });
    restartWalkCountdown(cameraId);
  };

  const pendingNote = getPendingNotes(detection, isCameraOnline).enabled;
  return (
    <Card className="py-1">
      <Row
        icon="motion-sensor-off"
        iconColor="warning"
        title={detection.enabled ? 'Turning detection on' : 'Detection off'}
        badge={pendingNote !== undefined && <PendingBadge />}
        subtitle={pendingNote ?? 'It will not see you.'}
        trailing={
          !detection.enabled && (
            <Button
              label="Turn on"
              aria-label="Turn on detection"
              size="small"
              disabled={isPhoneOffline}
              onPress={enableDetection}
            />
          )
        }
      />
      <DetectionFailure cameraId={cameraId} />
    </Card>
  );
};
