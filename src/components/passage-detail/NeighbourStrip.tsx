import { View } from 'react-native';

import type { Passage } from '@/api/types';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getNeighbourWindow } from '@/helpers/neighbours';
import { formatDayAndTime } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';

interface NeighbourStripProps {
  /** Oldest first. */
  passages: readonly Passage[];
  current: Passage;
  onSelect: (passage: Passage) => void;
}

/** The current passage with those just before and after it. */
export const NeighbourStrip = ({
  passages,
  current,
  onSelect,
}: NeighbourStripProps) => {
  const now = useNow();
  const neighbours = getNeighbourWindow(passages, passages.indexOf(current));
  if (neighbours.length < 2) return null;

  return (
    <Section title="Around that time">
      <View className="-mx-1 flex-row">
        {neighbours.map((passage) => {
          const isCurrent = passage.id === current.id;
          const time = formatDayAndTime(passage.at, now);
          return (
            <Touchable
              key={passage.id}
              aria-label={`${time}, ${passage.sentence}`}
              aria-current={isCurrent}
              accessibilityState={{ selected: isCurrent }}
              onPress={() => onSelect(passage)}
              className="w-1/3 gap-1 px-1"
            >
              <View aria-hidden>
                <PassagePhoto
                  passage={passage}
                  size="thumb"
                  className="aspect-video w-full rounded-thumbnail"
                />
                {isCurrent && (
                  <View className="absolute inset-0 rounded-thumbnail border-2 border-foreground" />
                )}
              </View>
              <Text
                variant="caption"
                color={isCurrent ? 'foreground' : 'muted'}
                tabular
                className="text-center"
              >
                {time}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
};
