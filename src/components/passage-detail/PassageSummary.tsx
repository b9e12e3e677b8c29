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

interface PassageSummaryProps {
  passage: Passage;
}

export const PassageSummary = ({
  passage: { category, sentence, at },
}: PassageSummaryProps) => {
  const now = useNow();
  const { label, icon } = CATEGORY_DISPLAY[category];
  return (
    <View className="items-start gap-2.5">
      <Badge label={label} icon={icon} color={category} size="large" />
      <Text role="heading" variant="title">
        {sentence}
      </Text>
      <Text color="muted" tabular>
        {`${formatDay(at, now)} at ${formatTimeWithSeconds(at)}${getRepeatedHourSuffix(at)}`}
      </Text>
    </View>
  );
};
