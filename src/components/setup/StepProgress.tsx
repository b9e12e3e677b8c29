import { View } from 'react-native';

import { SETUP_STEPS } from '@/helpers/setup-machine';

interface StepProgressProps {
  /** Counted from 1. */
  stepNumber: number;
  className?: string;
}

export const StepProgress = ({
  stepNumber,
  className = '',
}: StepProgressProps) => (
  <View
    accessible
    role="progressbar"
    aria-label="Setup progress"
    aria-valuemin={0}
    aria-valuemax={SETUP_STEPS.length}
    aria-valuenow={stepNumber}
    className={`flex-row gap-1.5 ${className}`}
  >
    {SETUP_STEPS.map((step, index) => (
      <View
        key={step}
        className={`h-[5px] flex-1 rounded-full ${index < stepNumber ? 'bg-accent' : 'bg-raised'}`}
      />
    ))}
  </View>
);
