import { useKeepAwake } from 'expo-keep-awake';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Footer } from '@/components/Footer';
import { Intro } from '@/components/Intro';
import { ScrollContent } from '@/components/ScrollContent';
import type { Camera } from '@/stores/cameras.store';

/** The props of each step's component. */
export interface SetupStepProps {
  camera: Camera;
  /** Opens the next step, or finishes the setup from the last one. */
  onContinue: () => void;
  /** Closes the setup and keeps its progress. */
  onLeave: () => void;
}

interface SetupStepFrameProps extends PropsWithChildren {
  title?: string;
  message?: string;
  /** The step's buttons, which stay in view. */
  footer: ReactNode;
  /** Keeps the screen on, for a step that waits. */
  keepAwake?: boolean;
}

const KeepAwake = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

export const SetupStep = ({
  title,
  message,
  footer,
  keepAwake = false,
  children,
}: SetupStepFrameProps) => (
  <>
    {keepAwake && <KeepAwake />}
    <ScrollContent>
      {title !== undefined && (
        <View className="pb-1">
          <Intro title={title} message={message} />
        </View>
      )}
      {children}
    </ScrollContent>
    <Footer>{footer}</Footer>
  </>
);
