import type { ComponentProps } from 'react';

import { IconButton } from '@/components/IconButton';
import type { ReplayPlayback } from '@/hooks/use-replay-playback';
import { isReplayActive } from '@/stores/replay.store';

interface PlayPauseButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'size' | 'variant'
> {
  playback: ReplayPlayback;
}

export const PlayPauseButton = ({
  playback: { phase, restriction, controller },
  ...props
}: PlayPauseButtonProps) => {
  const isActive = isReplayActive(phase);
  return (
    <IconButton
      icon={isActive ? 'pause' : 'play'}
      label={isActive ? 'Pause' : 'Play'}
      disabled={restriction !== undefined}
      onPress={isActive ? controller.pause : controller.play}
      {...props}
    />
  );
};
