import { View } from 'react-native';

interface SkeletonProps {
  /** The size and radius of the content that it stands for. */
  className: string;
}

export const Skeleton = ({ className }: SkeletonProps) => (
  <View aria-hidden className={`bg-raised/70 ${className}`} />
);
