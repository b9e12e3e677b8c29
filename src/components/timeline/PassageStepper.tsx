import { View } from 'react-native';

import type { Passage } from '@/api/types';
import { Button } from '@/components/Button';
import { PassageRow } from '@/components/passages/PassageRow';
import {
  findAdjacentPassages,
  getReplayStart,
} from '@/helpers/replay-passages';
import { formatDayAndTime } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';

interface PassageStepperProps {
  /** The passages that the card holds footage of, newest first. */
  passages: readonly Passage[];
  position: number;
  disabled: boolean;
  onSelect: (time: number) => void;
}

/** Previous and next, above the passage that is playing or comes next. */
export const PassageStepper = ({
  passages,
  position,
  disabled,
  onSelect,
}: PassageStepperProps) => {
  const now = useNow();
  const { previous, current, next } = findAdjacentPassages(passages, position);
  const nearest = current ?? next ?? previous;
  if (!nearest) return null;

  const playPassage = (passage: Passage | undefined) => {
    if (passage) onSelect(getReplayStart(passage));
  };
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <Button
          label="Previous passage"
          icon="skip-previous"
          variant="surface"
          size="compact"
          disabled={disabled || !previous}
          onPress={() => playPassage(previous)}
          className="flex-1"
        />
        <Button
          label="Next passage"
          trailingIcon="skip-next"
          variant="surface"
          size="compact"
          disabled={disabled || !next}
          onPress={() => playPassage(next)}
          className="flex-1"
        />
      </View>
      <PassageRow
        passage={nearest}
        timeLabel={formatDayAndTime(nearest.at, now)}
        compact
      />
    </View>
  );
};
