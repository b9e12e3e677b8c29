import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
}

export const Section = ({ title, children }: SectionProps) => (
  <View className="gap-2.5 pt-1.5">
    <Text
      role="heading"
      variant="small"
      weight="semibold"
      color="muted"
      className="px-1"
    >
      {title}
    </Text>
    {children}
  </View>
);
