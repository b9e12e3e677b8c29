import { changeDetection } from '@/actions/detection';
import type { DetectionSettings } from '@/api/types';
import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetectionFailure } from '@/components/detection/DetectionFailure';
import { PendingBadge } from '@/components/detection/PendingBadge';
import { Row } from '@/components/Row';
import { getPendingNotes } from '@/helpers/detection-display';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useIsOffline } from '@/hooks/use-is-offline';

interface WalkDetectionCardProps {
  cameraId: string;
  detection: DetectionSettings;
}

export const WalkDetectionCard = ({
  cameraId,
  detection,
}: WalkDetectionCardProps) => {
  const isCameraOnline = useCameraStatus(cameraId)?.online === true;
  const isPhoneOffline = useIsOffline();

  const offNote = isPhoneOffline
    ? 'Cannot be changed while this phone is offline'
    : 'It will not see you.';

  const pendingNote = getPendingNotes(detection, isCameraOnline).enabled;
  const turnOnAction: ButtonProps = {
    label: 'Turn on',
    'aria-label': 'Turn on detection',
    variant: 'primary',
    disabled: isPhoneOffline,
    onPress: () => changeDetection(cameraId, { enabled: true }),
  };

  return (
    <Card className="py-1">
      <Row
        icon="motion-sensor-off"
        iconColor="warning"
        title={detection.enabled ? 'Turning detection on' : 'Detection off'}
        badge={pendingNote !== undefined && <PendingBadge />}
        subtitle={pendingNote ?? offNote}
        action={detection.enabled ? undefined : turnOnAction}
      />
      <DetectionFailure cameraId={cameraId} />
    </Card>
  );
};
