import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SlideIn } from '@/components/SlideIn';
import { formatCount } from '@/helpers/amounts';
import { useAnnouncement } from '@/hooks/use-announcement';

interface NewPassagesPillProps {
  count: number;
  onPress: () => void;
}

export const NewPassagesPill = ({ count, onPress }: NewPassagesPillProps) => {
  const label = formatCount(count, 'new passage');
  useAnnouncement(label);
  return (
    <View className="absolute top-12 z-10 self-center">
      <SlideIn>
        <Button label={label} icon="arrow-up" size="pill" onPress={onPress} />
      </SlideIn>
    </View>
  );
};
