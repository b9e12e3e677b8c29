import { retrySignalProbe } from '@/actions/signal-probe';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useIsShortWindow } from '@/hooks/use-screen-space';
import { useSignalPhase } from '@/hooks/use-signal-phase';

import { SetupStep, type SetupStepProps } from './SetupStep';
import { getSignalContent } from './signal/signal-content';
import { SignalGauge } from './signal/SignalGauge';

export const SignalStep = ({ camera, onContinue }: SetupStepProps) => {
  const phase = useSignalPhase(camera.id);
  const content = getSignalContent(phase);
  const isCompact = useIsShortWindow();
  return (
    <SetupStep
      title="Check the 4G signal"
      message={
        phase.name === 'unreachable'
          ? undefined
          : 'Switch the camera on and hold it where you plan to mount it.'
      }
      keepAwake
      footer={
        <>
          {phase.name === 'unreachable' && (
            <Button
              label="Retry"
              icon="refresh"
              onPress={() => retrySignalProbe(camera.id)}
            />
          )}
          {content.isGoodSpot ? (
            <Button label="Continue" onPress={onContinue} />
          ) : (
            <Button
              label="Continue anyway"
              variant="secondary"
              onPress={onContinue}
            />
          )}
        </>
      }
    >
      <SignalGauge
        phase={phase}
        layout={isCompact ? 'compact' : 'regular'}
        content={content}
      />
      {content.tips && (
        <RowGroup>
          {content.tips.map((tip) => (
            <Row key={tip.title} iconColor="warning" {...tip} />
          ))}
        </RowGroup>
      )}
    </SetupStep>
  );
};
