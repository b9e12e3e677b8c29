import { View } from 'react-native';

import { Text } from './Text';

interface IntroProps {
  title: string;
  message?: string;
}

/** The large title and instruction that open a form or a setup step. */
export const Intro = ({ title, message }: IntroProps) => (
  <View className="gap-2">
    <Text role="heading" variant="title">
      {title}
    </Text>
    {message !== undefined && <Text color="muted">{message}</Text>}
  </View>
);
