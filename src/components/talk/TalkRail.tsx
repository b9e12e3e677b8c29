import { View } from 'react-native';

import type { Talk } from '@/hooks/use-talk';

import { LevelMeter } from './LevelMeter';
import { TalkButton } from './TalkButton';
import { TalkCaption } from './TalkCaption';

interface TalkRailProps {
  talk: Talk;
}

/** The controls right of the full-screen picture. */
export const TalkRail = ({ talk }: TalkRailProps) => (
  <View className="w-[84px] items-center gap-3">
    <LevelMeter store={talk.store} barCount={9} />
    <TalkButton talk={talk} size={76} />
    <View className="min-h-14">
      <TalkCaption state={talk.state} isCompact />
    </View>
  </View>
);
