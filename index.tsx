import { parseRelayUrl } from '@/helpers/relay-url';
import { launchApp } from '@/launch';
import { Root } from '@/Root';
import { createNativeServices } from '@/services/native';

const services = createNativeServices({
  relayUrl: parseRelayUrl(process.env.EXPO_PUBLIC_RELAY_URL),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

launchApp(services, Root);
