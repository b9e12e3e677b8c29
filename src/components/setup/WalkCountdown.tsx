import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { WALK_TIMEOUT_MS } from '@/helpers/setup-phases';
import { useDetection } from '@/hooks/use-detection';
import { useStreamRestriction } from '@/hooks/use-stream-restriction';

import { CountdownRing } from './CountdownRing';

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
  const detectionNote = settings?.enabled
    ? `Detection is on, at ${settings.level}.`
    : undefined;

  return (
    <Card className="py-1.5">
      <Row
        title="Waiting for you to pass"
        subtitle={restriction ? `${restriction.title}.` : detectionNote}
        leading={
          <CountdownRing
            remainingMs={remainingMs}
            timeoutMs={WALK_TIMEOUT_MS}
            size={64}
            color={
              restriction || settings?.enabled === false ? 'warning' : 'accent'
            }
          />
        }
      />
    </Card>
  );
};
