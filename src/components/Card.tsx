import { View, type ViewProps } from 'react-native';

/** A surface with no padding of its own. */
export const Card = ({ className = '', ...props }: ViewProps) => (
  <View
    className={`overflow-hidden rounded-card bg-surface ${className}`}
    {...props}
  />
);
