import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppFrame } from '@/components/AppFrame';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { getDeviceServices } from '@/services/device.service';

/** Replaces the whole app after a rendering error. */
export const CrashScreen = ({ error, retry }: ErrorBoundaryProps) => {
  useEffect(() => {
    SplashScreen.hide();
    getDeviceServices().crashReporter.reportError(error);
  }, [error]);

  return (
    <AppFrame>
      <Screen footer={<Button label="Try again" onPress={retry} />}>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="warning"
          title="Something went wrong"
          message="Sunpost could not show this screen. Your cameras keep watching, and nothing was lost."
        />
      </Screen>
    </AppFrame>
  );
};
