import type { ComponentProps } from 'react';

import { IconButton } from '@/components/IconButton';

interface MuteButtonProps extends Omit<
  ComponentProps<typeof IconButton>,
  'icon' | 'label'
> {
  isMuted: boolean;
}

export const MuteButton = ({ isMuted, ...props }: MuteButtonProps) => (
  <IconButton
    icon={isMuted ? 'volume-off' : 'volume-high'}
    label={isMuted ? 'Unmute' : 'Mute'}
    {...props}
  />
);
