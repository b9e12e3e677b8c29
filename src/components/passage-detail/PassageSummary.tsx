import { View } from 'react-native';

import type { Passage } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { CATEGORY_DISPLAY } from '@/helpers/categories';
import {
  formatDay,
  formatTimeWithSeconds,
  getRepeatedHourSuffix,
} from '@/helpers/time';
import { useNow } from '@/hooks/use-now';
import { useIsNarrowScreen } from '@/hooks/use-screen-space';

/** About three lines. A longer sentence is set smaller, so that the buttons stay in view. */
const MAX_TITLE_LENGTH = 70;

interface PassageSummaryProps {
  passage: Passage;
}

export const PassageSummary = ({
  passage: { category, sentence, at },
}: PassageSummaryProps) => {
  const now = useNow();
  const isNarrow = useIsNarrowScreen();
  const { label, icon } = CATEGORY_DISPLAY[category];
  return (
    <View className="items-start gap-2.5">
      <Badge label={label} icon={icon} color={category} size="large" />
      <Text
        role="heading"
        variant={
          isNarrow || sentence.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'
        }
      >
        {sentence}
      </Text>
      <Text color="muted" tabular>
        {`${formatDay(at, now)} at ${formatTimeWithSeconds(at)}${getRepeatedHourSuffix(at)}`}
      </Text>
    </View>
  );
};
