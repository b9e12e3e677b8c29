import { restartWalkCountdown } from '@/actions/setup';
import { Button } from '@/components/Button';
import { NotificationPermissionCard } from '@/components/camera/NotificationPermissionCard';
import { Illustration } from '@/components/Illustration';
import { IosNotificationNote } from '@/components/IosNotificationNote';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { SetupState } from '@/helpers/setup-machine';
import { useSetup } from '@/hooks/use-setup';
import { useWalkPhase } from '@/hooks/use-walk-phase';

import { FirstPassage } from './FirstPassage';
import { SetupStep, type SetupStepProps } from './SetupStep';
import { WalkCountdown } from './WalkCountdown';
import { WalkDetectionCard } from './WalkDetectionCard';
import { WalkOutcome } from './WalkOutcome';

interface WalkPhaseViewProps extends SetupStepProps {
  setup: SetupState;
}

const NotificationPrompt = () => (
  <>
    <NotificationPermissionCard
      title="Get it as a notification"
      reason="With the photo, as you will every day."
    />
    <IosNotificationNote />
  </>
);

const WalkPhaseView = ({
  camera,
  setup,
  onContinue,
  onLeave,
}: WalkPhaseViewProps) => {
  const phase = useWalkPhase(camera.id, setup);

  switch (phase.name) {
    case 'waiting':
      return (
        <SetupStep
          key={phase.name}
          title="Walk past the camera"
          message="Cross its view about 5 m away. Your first passage will appear here."
          keepAwake
          footer={
            <Button label="Finish later" variant="plain" onPress={onLeave} />
          }
        >
          <WalkDetectionCard cameraId={camera.id} />
          <Illustration name="walk" />
          <WalkCountdown cameraId={camera.id} remainingMs={phase.remainingMs} />
          <NotificationPrompt />
        </SetupStep>
      );
    case 'succeeded':
      return (
        <SetupStep
          key={phase.name}
          footer={<Button label="Finish" onPress={onContinue} />}
        >
          <WalkOutcome
            icon="check-bold"
            color="accent"
            title={`${camera.name} is ready`}
            message="Here is your first passage."
          />
          <FirstPassage passage={phase.passage} />
          <NotificationPrompt />
        </SetupStep>
      );
    case 'timed-out':
      return (
        <SetupStep
          key={phase.name}
          footer={
            <>
              <Button
                label="Retry"
                icon="refresh"
                onPress={() => restartWalkCountdown(camera.id)}
              />
              <Button
                label="Finish anyway"
                variant="plain"
                onPress={onContinue}
              />
            </>
          }
        >
          <WalkOutcome
            icon="timer-sand-complete"
            color="warning"
            title="No passage yet"
            message="Nothing has arrived in 5 minutes."
          />
          <WalkDetectionCard cameraId={camera.id} />
          <RowGroup>
            <Row
              icon="walk"
              iconColor="warning"
              title="Walk across, not towards it"
              subtitle="It notices sideways movement best."
            />
            <Row
              icon="angle-acute"
              iconColor="warning"
              title="Tilt the camera down a little"
              subtitle="It should see the ground 5 m away."
            />
          </RowGroup>
          <NotificationPrompt />
        </SetupStep>
      );
  }
};

export const WalkStep = (props: SetupStepProps) => {
  const setup = useSetup(props.camera.id);
  return setup && <WalkPhaseView {...props} setup={setup} />;
};
