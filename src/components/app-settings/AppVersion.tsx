import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import appIcon from '../../../assets/brand/icon.png';

export const AppVersion = () => (
  <View className="grow items-center justify-end gap-1 pb-2 pt-8">
    <Image
      source={appIcon}
      accessibilityLabel=""
      style={{ width: 56, height: 56, borderRadius: 14 }}
    />
    <Text weight="semibold">Sunpost</Text>
    <Text variant="small" color="muted">
      Version {Constants.expoConfig?.version}
    </Text>
  </View>
);
