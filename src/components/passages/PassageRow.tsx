import { memo } from 'react';
import { View } from 'react-native';

import type { Passage } from '@/api/types';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CATEGORY_DISPLAY } from '@/helpers/categories';
import { openPassage } from '@/hooks/navigation';
import { useIsLargeText } from '@/hooks/use-screen-space';

import { PassagePhoto } from './PassagePhoto';

interface PassageRowProps {
  passage: Passage;
  timeLabel: string;
  isUnseen?: boolean;
  /** A smaller thumbnail, and two lines of the sentence at most. */
  compact?: boolean;
  onPress?: (passage: Passage) => void;
}

export const PassageRow = memo(function PassageRow({
  passage,
  timeLabel,
  isUnseen = false,
  compact = false,
  onPress = openPassage,
}: PassageRowProps) {
  const { category, sentence } = passage;
  const { label, icon } = CATEGORY_DISPLAY[category];
  // Large text takes the whole width, under the thumbnail.
  const isLargeText = useIsLargeText();
  const sentenceText = (
    <Text variant="small" color="soft" numberOfLines={compact ? 2 : undefined}>
      {sentence}
    </Text>
  );
  return (
    <Touchable
      aria-label={`${isUnseen ? 'New, ' : ''}${timeLabel}, ${label}: ${sentence}`}
      onPress={() => onPress(passage)}
      className="gap-1.5 py-1.5"
    >
      <View className="flex-row items-center gap-3">
        <PassagePhoto
          passage={passage}
          size="thumb"
          className={`aspect-video self-start rounded-thumbnail ${compact ? 'w-[33.5%]' : 'w-[38%]'}`}
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text variant="small" weight="semibold" tabular>
                {timeLabel}
              </Text>
              <View className="flex-row items-center gap-1">
                <Icon name={icon} size={15} color={category} />
                <Text variant="caption" color={category}>
                  {label}
                </Text>
              </View>
            </View>
            {isUnseen && <Dot color="accent" />}
          </View>
          {!isLargeText && sentenceText}
        </View>
      </View>
      {isLargeText && sentenceText}
    </Touchable>
  );
});
