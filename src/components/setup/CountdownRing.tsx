import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import type { ColorName } from '@/helpers/theme';
import { formatCountdown } from '@/helpers/time';

const MIN_SIZE_FOR_LARGE_TEXT = 100;

interface CountdownRingProps {
  remainingMs: number;
  timeoutMs: number;
  size: number;
  color?: ColorName;
}

export const CountdownRing = ({
  remainingMs,
  timeoutMs,
  size,
  color,
}: CountdownRingProps) => {
  const countdown = formatCountdown(remainingMs);
  return (
    <ProgressRing fraction={remainingMs / timeoutMs} size={size} color={color}>
      <Text
        role="timer"
        aria-label={`${countdown} left`}
        variant={size >= MIN_SIZE_FOR_LARGE_TEXT ? 'title' : 'small'}
        weight="semibold"
        tabular
        limitScale
      >
        {countdown}
      </Text>
    </ProgressRing>
  );
};
