import { View } from 'react-native';

import { Text } from './Text';

interface CardNoteProps {
  text: string;
}

/** A remark under a divider, at the foot of a card. */
export const CardNote = ({ text }: CardNoteProps) => (
  <View className="mx-4 border-t border-raised py-2.5">
    <Text variant="small" color="muted">
      {text}
    </Text>
  </View>
);
