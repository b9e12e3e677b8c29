import { changeDetection } from '@/actions/detection';
import { Card } from '@/components/Card';
import { CardNote } from '@/components/CardNote';
import { Row } from '@/components/Row';
import { Switch } from '@/components/Switch';
import { getPendingNotes, LEVEL_DISPLAY } from '@/helpers/detection-display';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useDetection } from '@/hooks/use-detection';
import { useDetectionAnnouncement } from '@/hooks/use-detection-announcement';
import { useIsOffline } from '@/hooks/use-is-offline';

import { DetectionFailure } from './DetectionFailure';
import { DetectionPlaceholder } from './DetectionPlaceholder';
import { LevelControl } from './LevelControl';
import { PendingBadge } from './PendingBadge';

interface DetectionCardProps {
  cameraId: string;
  /** Adds the sensitivity control under the switch. */
  showLevel?: boolean;
}

/** The controls show the requested values; a note names the value in force while they differ. */
export const DetectionCard = ({
  cameraId,
  showLevel = false,
}: DetectionCardProps) => {
  const detection = useDetection(cameraId);
  const isCameraOnline = useCameraStatus(cameraId)?.online === true;
  const isPhoneOffline = useIsOffline();
  useDetectionAnnouncement(detection);
  if (!detection)
    return <DetectionPlaceholder cameraId={cameraId} showLevel={showLevel} />;

  const { enabled, level } = detection;
  const notes = getPendingNotes(detection, isCameraOnline);
  const switchNote = showLevel ? notes.enabled : (notes.enabled ?? notes.level);
  const enabledSubtitle = showLevel
    ? 'For all linked phones'
    : `${LEVEL_DISPLAY[level].label} sensitivity`;
  const settledColor = enabled && !isPhoneOffline ? 'accent' : 'muted';

  return (
    <Card className="py-1">
      <Row
        icon={enabled ? 'motion-sensor' : 'motion-sensor-off'}
        iconColor={switchNote ? 'warning' : settledColor}
        title={enabled ? 'Detection on' : 'Detection off'}
        badge={switchNote !== undefined && <PendingBadge />}
        subtitle={
          switchNote ??
          (enabled ? enabledSubtitle : 'No passages or notifications')
        }
        trailing={
          <Switch
            label="Detection"
            value={enabled}
            disabled={isPhoneOffline}
            onValueChange={(value) =>
              changeDetection(cameraId, { enabled: value })
            }
          />
        }
      />
      {showLevel && (
        <LevelControl
          level={level}
          confirmedLevel={detection.confirmedSettings.level}
          pendingNote={notes.level}
          disabled={isPhoneOffline}
          onChange={(value) => changeDetection(cameraId, { level: value })}
        />
      )}
      <DetectionFailure cameraId={cameraId} />
      {!enabled && detection.confirmedSettings.enabled && (
        <CardNote text="Notifications stop straight away" />
      )}
      {isPhoneOffline && (
        <CardNote text="Cannot be changed while this phone is offline" />
      )}
    </Card>
  );
};
