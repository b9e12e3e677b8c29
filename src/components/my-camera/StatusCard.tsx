import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

interface StatusCardProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
  className?: string;
}

export const StatusCard = ({
  title,
  trailing,
  className = '',
  children,
}: StatusCardProps) => (
  <Card className={`gap-2.5 p-4 ${className}`}>
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text role="heading" variant="small" weight="semibold" color="muted">
        {title}
      </Text>
      {trailing}
    </View>
    {children}
  </Card>
);
