import type { IconName } from '@/helpers/icons';
import type { ColorName } from '@/helpers/theme';
import type { Talk } from '@/hooks/use-talk';

interface TalkDisplay {
  title: string;
  hint: string;
  icon: IconName;
  fillColor: ColorName;
  iconColor: ColorName;
}

const ACTIVE = {
  icon: 'microphone',
  fillColor: 'accent',
  iconColor: 'on-accent',
} as const;

export const TALK_DISPLAY: Record<Talk['state'], TalkDisplay> = {
  ready: {
    title: 'Hold to speak',
    hint: 'Your voice plays from the camera’s speaker.',
    icon: 'microphone',
    fillColor: 'foreground',
    iconColor: 'background',
  },
  starting: { ...ACTIVE, title: 'Keep holding…', hint: 'Let go to listen.' },
  speaking: { ...ACTIVE, title: 'Speaking…', hint: 'Let go to listen.' },
  unavailable: {
    title: 'Hold to speak',
    hint: 'Available once the picture is live.',
    icon: 'microphone',
    fillColor: 'inactive',
    iconColor: 'muted',
  },
  denied: {
    title: 'Microphone access is off',
    hint: 'to speak through the camera.',
    icon: 'microphone-off',
    fillColor: 'inactive',
    iconColor: 'muted',
  },
};
