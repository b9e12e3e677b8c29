import { Icon } from './Icon';

interface RadioMarkProps {
  checked: boolean;
}

/** The trailing mark of a `radio` or `checkbox` row. */
export const RadioMark = ({ checked }: RadioMarkProps) => (
  <Icon
    name={checked ? 'check-circle' : 'circle-outline'}
    size={28}
    color={checked ? 'accent' : 'placeholder'}
  />
);
