import { Image } from 'expo-image';
import { Redirect, router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { Scrim } from '@/components/Scrim';
import { Text } from '@/components/Text';
import { useIsNarrowScreen } from '@/hooks/use-screen-space';
import { useSelectedCamera } from '@/hooks/use-selected-camera';
import { ignoreSecondTap } from '@/stores/double-tap.store';

import logo from '../../assets/brand/icon.png';
import landscape from '../../assets/illustrations/welcome.jpg';

const BENEFITS = [
  { icon: 'play-circle-outline', text: 'Watch live and speak to your horse' },
  { icon: 'bell-ring-outline', text: 'Get a photo when something passes' },
  {
    icon: 'solar-power-variant-outline',
    text: 'Runs on sun and 4G. No Wi-Fi needed',
  },
] as const;

const openAddCamera = () => {
  ignoreSecondTap();
  router.push('/add-camera');
};

export const WelcomeScreen = () => {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const camera = useSelectedCamera();
  if (camera) return <Redirect href="/" />;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <ScrollView
        tabIndex={0}
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View className="min-h-44 grow">
          <Image
            source={landscape}
            accessibilityLabel="A solar camera on a post watches a horse at sunset"
            contentPosition={{ top: '35%', left: '50%' }}
            style={StyleSheet.absoluteFill}
          />
          <Scrim className="bottom-0 h-1/5" />
        </View>
        <View className={`pb-2 ${isNarrow ? 'gap-2 px-4' : 'gap-3 px-6'}`}>
          <View className="-ml-1 flex-row items-center gap-1.5">
            <Image
              source={logo}
              accessibilityLabel=""
              style={{ width: 34, height: 34 }}
            />
            <Text variant="heading">Sunpost</Text>
          </View>
          <Text
            role="heading"
            variant={isNarrow ? 'title' : 'display'}
            className="pb-1"
          >
            {'Your field,\nwherever you are.'}
          </Text>
          {BENEFITS.map(({ icon, text }) => (
            <View key={icon} className="flex-row items-center gap-3">
              <Icon name={icon} color="accent" />
              <Text
                variant={isNarrow ? 'small' : 'body'}
                color="soft"
                className="flex-1"
              >
                {text}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <Footer>
        <Button label="Add a camera" onPress={openAddCamera} />
        <Text variant="small" color="muted" className="text-center">
          No account. No password.
        </Text>
      </Footer>
    </View>
  );
};
