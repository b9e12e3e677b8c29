import { View } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/use-announcement';

interface PlayerSpinnerProps {
  label: string;
}

export const PlayerSpinner = ({ label }: PlayerSpinnerProps) => {
  useAnnouncement(label);
  return (
    <View className="absolute inset-0 items-center justify-center bg-background/30">
      <View
        role="status"
        className="flex-row items-center gap-2 rounded-full bg-background/75 px-4 py-2.5"
      >
        <Spinner />
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      </View>
    </View>
  );
};
