import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export const NotFoundScreen = () => (
  <Screen>
    <EmptyState
      icon="sign-direction"
      title="This link leads nowhere"
      message="It may be incomplete, or meant for another version of Sunpost."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  </Screen>
);
