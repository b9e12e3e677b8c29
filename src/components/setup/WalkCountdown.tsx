import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { WALK_TIMEOUT_MS } from '@/helpers/setup-phases';
import { formatCountdown } from '@/helpers/time';
import { useDetection } from '@/hooks/use-detection';
import { useStreamRestriction } from '@/hooks/use-stream-restriction';

interface WalkCountdownProps {
  cameraId: string;
  remainingMs: number;
}

export const WalkCountdown = ({
  cameraId,
  remainingMs,
}: WalkCountdownProps) => {
  const settings = useDetection(cameraId)?.confirmedSettings;
  const restriction = useStreamRestriction(cameraId);
  const countdown = formatCountdown(remainingMs);
  const detectionNote = settings?.enabled
    ? `Detection is on, at ${settings.level}.`
    : undefined;

  return (
    <Card className="py-1.5">
      <Row
        title="Waiting for you to pass"
        subtitle={restriction ? `${restriction.title}.` : detectionNote}
        leading={
          <ProgressRing
            fraction={remainingMs / WALK_TIMEOUT_MS}
            size={64}
            color={
              restriction || settings?.enabled === false ? 'warning' : 'accent'
            }
          >
            <Text
              role="timer"
              aria-label={`${countdown} left`}
              variant="small"
              weight="semibold"
              tabular
              maxFontSizeMultiplier={1.3}
            >
              {countdown}
            </Text>
          </ProgressRing>
        }
      />
    </Card>
  );
};
