import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { SETUP_STEPS, type SetupStep } from '@/helpers/setup-machine';
import { openSetup } from '@/hooks/navigation';

const NEXT_TASKS: Record<SetupStep, string> = {
  signal: 'Next: check the 4G signal',
  mount: 'Next: mount the camera',
  picture: 'Next: check the picture',
  walk: 'Next: walk past the camera',
};

interface FinishSetupCardProps {
  cameraId: string;
  step: SetupStep;
}

export const FinishSetupCard = ({ cameraId, step }: FinishSetupCardProps) => {
  const completedCount = SETUP_STEPS.indexOf(step);
  return (
    <Card className="border border-accent/40 py-1">
      <Row
        leading={
          <ProgressRing
            fraction={completedCount / SETUP_STEPS.length}
            size={44}
          >
            <Text aria-hidden variant="tab" weight="semibold">
              {`${completedCount}/${SETUP_STEPS.length}`}
            </Text>
          </ProgressRing>
        }
        title="Finish setup"
        subtitle={NEXT_TASKS[step]}
        onPress={() => openSetup(cameraId)}
      />
    </Card>
  );
};
