import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ComponentType, useCallback, useEffect } from 'react';

import { finishSetup, goToNextStep, goToPreviousStep } from '@/actions/setup';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { MountStep } from '@/components/setup/MountStep';
import { PictureStep } from '@/components/setup/PictureStep';
import type { SetupStepProps } from '@/components/setup/SetupStep';
import { SignalStep } from '@/components/setup/SignalStep';
import { StepProgress } from '@/components/setup/StepProgress';
import { WalkStep } from '@/components/setup/WalkStep';
import { SETUP_STEPS, type SetupStep } from '@/helpers/setup-machine';
import { goBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCamera } from '@/hooks/use-camera';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useSetup } from '@/hooks/use-setup';
import type { Camera } from '@/stores/cameras.store';
import { ignoreSecondTap } from '@/stores/double-tap.store';

const STEP_COMPONENTS: Record<SetupStep, ComponentType<SetupStepProps>> = {
  signal: SignalStep,
  mount: MountStep,
  picture: PictureStep,
  walk: WalkStep,
};

const CurrentStep = ({ camera, step }: { camera: Camera; step: SetupStep }) => {
  const stepNumber = SETUP_STEPS.indexOf(step) + 1;
  const isFirstStep = stepNumber === 1;
  const caption = `Step ${stepNumber} of ${SETUP_STEPS.length}`;
  useAnnouncement(caption);

  const goBackOneStep = () => goToPreviousStep(camera.id, step);
  useHardwareBack(isFirstStep ? undefined : goBackOneStep);
  // Each step has its buttons in the same position.
  useEffect(() => ignoreSecondTap, [step]);

  const header = (
    <>
      <OfflineBanner cameraId={camera.id} />
      {isFirstStep ? (
        <Header caption={caption} backIcon="close" backLabel="Close setup" />
      ) : (
        <Header
          caption={caption}
          backLabel="Previous step"
          onBack={goBackOneStep}
          trailing={
            <IconButton icon="close" label="Close setup" onPress={goBack} />
          }
        />
      )}
      <StepProgress stepNumber={stepNumber} className="mx-4 mb-4" />
    </>
  );

  const Step = STEP_COMPONENTS[step];
  const completeStep = () =>
    stepNumber === SETUP_STEPS.length
      ? finishSetup(camera.id)
      : goToNextStep(camera.id, step);
  return (
    <Screen header={header} scrollable={false}>
      <Step camera={camera} onContinue={completeStep} onLeave={goBack} />
    </Screen>
  );
};

const ReturnHome = () => {
  useFocusEffect(useCallback(() => router.dismissTo('/'), []));
  return null;
};

export const SetupScreen = () => {
  const { cameraId } = useLocalSearchParams<{ cameraId: string }>();
  const camera = useCamera(cameraId);
  const setup = useSetup(cameraId);
  if (!camera || camera.isRevoked || !setup) return <ReturnHome />;
  return <CurrentStep camera={camera} step={setup.step} />;
};
