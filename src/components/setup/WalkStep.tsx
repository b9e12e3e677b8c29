import { useEffect } from 'react';

import { restartWalkCountdown } from '@/actions/setup';
import { Button } from '@/components/Button';
import { NotificationPermissionCard } from '@/components/camera/NotificationPermissionCard';
import { Illustration } from '@/components/Illustration';
import { IosNotificationNote } from '@/components/IosNotificationNote';
import type { SetupState } from '@/helpers/setup-machine';
import { useDetection } from '@/hooks/use-detection';
import { useSetup } from '@/hooks/use-setup';
import { useWalkPhase } from '@/hooks/use-walk-phase';

import { FirstPassage } from './FirstPassage';
import { SetupStep, type SetupStepProps } from './SetupStep';
import { WalkAdvice } from './WalkAdvice';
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
  const detection = useDetection(camera.id);
  const isDetectionOff =
    detection !== undefined &&
    !(detection.enabled && detection.confirmedSettings.enabled);

  // The time during which the camera could not see anyone does not count.
  useEffect(() => {
    if (!isDetectionOff) return;
    return () => restartWalkCountdown(camera.id);
  }, [camera.id, isDetectionOff]);

  switch (phase.name) {
    case 'waiting':
      return (
        <SetupStep
          key={phase.name}
          title="Walk past the camera"
          message="Cross its view about 5&nbsp;m away. Your first passage will appear here."
          keepAwake
          footer={
            <Button label="Finish later" variant="plain" onPress={onLeave} />
          }
        >
          {isDetectionOff && (
            <WalkDetectionCard cameraId={camera.id} detection={detection} />
          )}
          {!isDetectionOff && <Illustration name="walk" />}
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
          {isDetectionOff && (
            <WalkDetectionCard cameraId={camera.id} detection={detection} />
          )}
          {!isDetectionOff && <WalkAdvice cameraId={camera.id} />}
          <NotificationPrompt />
        </SetupStep>
      );
  }
};

export const WalkStep = (props: SetupStepProps) => {
  const setup = useSetup(props.camera.id);
  return setup && <WalkPhaseView {...props} setup={setup} />;
};
