import { View } from 'react-native';

import { runInBackground } from '@/actions/background';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Talk } from '@/hooks/use-talk';
import { getDeviceServices } from '@/services/device.service';

import { TALK_DISPLAY } from './talk-display';

interface TalkCaptionProps {
  state: Talk['state'];
  /** For the narrow rail of the full-screen layout. */
  isCompact?: boolean;
}

const openSettings = () =>
  runInBackground(getDeviceServices().openSystemSettings());

export const TalkCaption = ({ state, isCompact = false }: TalkCaptionProps) => {
  const { title, hint } = TALK_DISPLAY[state];
  const detailVariant = isCompact ? 'tab' : 'small';
  const lines = (
    <>
      <Text
        variant={isCompact ? 'tab' : 'heading'}
        color={isCompact ? 'muted' : 'foreground'}
        className="text-center"
      >
        {title}
      </Text>
      <Text variant={detailVariant} color="muted" className="text-center">
        {state === 'denied' && (
          <Text variant={detailVariant} weight="semibold" color="accent">
            {'Open settings '}
          </Text>
        )}
        {!isCompact && hint}
      </Text>
    </>
  );

  if (state !== 'denied') return <View className="gap-1">{lines}</View>;
  return (
    <Touchable
      aria-label={`${title}. Open settings`}
      onPress={openSettings}
      className="min-h-11 gap-1"
    >
      {lines}
    </Touchable>
  );
};
