import { View } from 'react-native';
import { useStore } from 'zustand';

import { LEVEL_HISTORY_LENGTH } from '@/helpers/audio-level';
import type { TalkStore } from '@/stores/talk.store';

interface LevelMeterProps {
  store: TalkStore;
  /** The number of most recent chunks shown. */
  barCount?: number;
}

const HEIGHT = 44;
const MIN_BAR_HEIGHT = 5;

/** One bar per chunk, newest on the right, tapered towards both ends. It keeps its space while nobody speaks. */
export const LevelMeter = ({
  store,
  barCount = LEVEL_HISTORY_LENGTH,
}: LevelMeterProps) => {
  const { phase, levels } = useStore(store);
  return (
    <View
      aria-hidden
      className="flex-row items-center justify-center gap-[3px]"
      style={{ height: HEIGHT }}
    >
      {phase === 'speaking' &&
        Array.from({ length: barCount }, (_, index) => {
          const level = levels.at(index - barCount) ?? 0;
          const taper = Math.sqrt(
            Math.sin((Math.PI * (index + 0.5)) / barCount),
          );
          return (
            <View
              key={index}
              testID="level-bar"
              className="w-[5px] rounded-full bg-accent"
              style={{
                height: Math.max(MIN_BAR_HEIGHT, level * taper * HEIGHT),
              }}
            />
          );
        })}
    </View>
  );
};
