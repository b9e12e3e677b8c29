import { Text } from '@/components/Text';

interface AmountProps {
  value: string;
  /** Follows `value` in muted text, such as "of 64 GB used". */
  suffix?: string;
}

export const Amount = ({ value, suffix }: AmountProps) => (
  <Text variant="title">
    {value}
    {suffix !== undefined && <Text color="muted">{` ${suffix}`}</Text>}
  </Text>
);
