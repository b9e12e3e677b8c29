import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button that dims while pressed. */
export const Touchable = ({ className = '', ...props }: PressableProps) => (
  <Pressable
    role="button"
    className={`active:opacity-60 ${className}`}
    {...props}
  />
);
