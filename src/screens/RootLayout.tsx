import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { runStartup } from '@/actions/startup';
import { AppFrame } from '@/components/AppFrame';
import { ToastHost } from '@/components/ToastHost';
import { colors } from '@/helpers/theme';
import { useAppStartup } from '@/hooks/use-app-startup';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { useStartupStore } from '@/stores/startup.store';

import { CrashScreen } from './CrashScreen';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};

const RootStack = () => {
  useNotificationTaps();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen
        name="live/[cameraId]"
        options={{ animation: 'slide_from_bottom' }}
      />
    </Stack>
  );
};

export const RootLayout = () => {
  const isReady = useAppStartup();
  const startupError = useStartupStore((state) => state.error);

  if (startupError)
    return <CrashScreen error={startupError} retry={runStartup} />;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <AppFrame>
          {isReady && <RootStack />}
          <ToastHost />
        </AppFrame>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};
