import { View } from 'react-native';

import { Dot } from '@/components/Dot';
import { Text } from '@/components/Text';
import { formatDataEstimate } from '@/helpers/amounts';
import type { ColorName } from '@/helpers/theme';

interface AmountRowProps {
  label: string;
  megabytes: number;
  /** The colour of this amount in the bar above. */
  color?: ColorName;
}

export const AmountRow = ({ label, megabytes, color }: AmountRowProps) => (
  <View accessible className="flex-row items-center gap-1.5">
    {color && <Dot color={color} />}
    <Text variant="small" color="muted" className="flex-1">
      {label}
    </Text>
    <Text variant="small" weight="semibold" tabular>
      {formatDataEstimate(megabytes)}
    </Text>
  </View>
);
