import { Text } from '@/components/Text';

export const TIME_LABEL_WIDTH = 44;

interface TimeLabelProps {
  label: string;
  x: number;
  /** The side of the label that sits at `x`. */
  align?: 'left' | 'center' | 'right';
}

export const TimeLabel = ({ label, x, align = 'center' }: TimeLabelProps) => (
  <Text
    variant="tab"
    color="muted"
    tabular
    className="absolute bottom-0"
    style={{
      left: x - { left: 0, center: 0.5, right: 1 }[align] * TIME_LABEL_WIDTH,
      width: TIME_LABEL_WIDTH,
      textAlign: align,
    }}
  >
    {label}
  </Text>
);
