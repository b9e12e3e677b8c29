import type { SignalQuality } from '@/api/types';
import type { IconName } from '@/helpers/icons';
import type { SignalPhase } from '@/helpers/setup-phases';
import type { ColorName } from '@/helpers/theme';

interface Tip {
  icon: IconName;
  title: string;
  subtitle: string;
}

export interface SignalContent {
  title: string;
  titleColor?: ColorName;
  message: string;
  tips?: Tip[];
  isGoodSpot?: boolean;
}

const HIGHER_GROUND_TIP: Tip = {
  icon: 'arrow-up-bold',
  title: 'Try higher ground',
  subtitle: 'Even a few metres can help.',
};

export const READING_CONTENT: Record<SignalQuality, SignalContent> = {
  good: {
    title: 'Good signal',
    message: 'This is a good spot for the camera.',
    isGoodSpot: true,
  },
  fair: {
    title: 'Fair signal',
    message: 'This spot will do.',
    isGoodSpot: true,
  },
  weak: {
    title: 'Weak signal',
    titleColor: 'warning',
    message: 'It works here, but only just.',
    tips: [
      {
        icon: 'video-off',
        title: 'Live video may freeze',
        subtitle: 'Replay and your voice may cut out too.',
      },
      {
        icon: 'bell-alert',
        title: 'Alerts may come late',
        subtitle: 'Photos take longer to send.',
      },
      HIGHER_GROUND_TIP,
    ],
  },
  none: {
    title: 'No signal',
    titleColor: 'danger',
    message: 'Move the camera to another spot.',
    tips: [
      HIGHER_GROUND_TIP,
      {
        icon: 'barn',
        title: 'Step away from metal roofs',
        subtitle: 'Sheds and dense trees block 4G.',
      },
    ],
  },
};

const WAITING_TITLE = 'Waiting for the camera…';

const UNREACHABLE_CONTENT: SignalContent = {
  title: 'Camera not reachable',
  titleColor: 'danger',
  message:
    'Nothing heard for 3 minutes. Its signal shows here as soon as it reports.',
  tips: [
    {
      icon: 'power',
      title: 'Is it switched on?',
      subtitle: 'Switch it off, then on again.',
    },
    {
      icon: 'solar-panel',
      title: 'Is it charged?',
      subtitle: 'Plug in the panel and turn it to the sun.',
    },
    {
      icon: 'signal-cellular-outline',
      title: 'Is there 4G here?',
      subtitle: 'Try open or higher ground.',
    },
  ],
};

const PHONE_OFFLINE_CONTENT: SignalContent = {
  title: 'Your phone is offline',
  titleColor: 'warning',
  message:
    'The camera may be fine. The check carries on when your phone is back online.',
};

export const getSignalContent = (
  phase: SignalPhase<SignalQuality>,
): SignalContent => {
  switch (phase.name) {
    case 'measured':
      return READING_CONTENT[phase.reading.signal];
    case 'waiting':
      return {
        title: WAITING_TITLE,
        message: phase.lastReading
          ? 'No fresh reading yet. If you have just moved it, it may be out of range.'
          : 'It can take up to 3 minutes to find the network.',
      };
    case 'unreachable':
      return UNREACHABLE_CONTENT;
    case 'phone-offline':
      return PHONE_OFFLINE_CONTENT;
  }
};
