import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatCount } from '@/helpers/amounts';

interface DayHeaderProps {
  title: string;
  passageCount: number;
}

export const DayHeader = ({ title, passageCount }: DayHeaderProps) => (
  <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 bg-background px-5 pb-1.5 pt-3">
    <Text role="heading" variant="heading">
      {title}
    </Text>
    <Text variant="small" color="muted">
      {formatCount(passageCount, 'passage')}
    </Text>
  </View>
);
