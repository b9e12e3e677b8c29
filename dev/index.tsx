import '@expo/metro-runtime';
import './preview.css';

import { Platform } from 'react-native';

import { launchApp } from '@/launch';
import { Root } from '@/Root';
import type * as NativeServices from '@/services/native';

import { createBrowserServices } from './services';
import { NotificationBanners } from './services/NotificationBanners';

/** End-to-end tests set `sunpostRelayUrl`, so that one bundle serves every test relay. */
const relayUrl =
  (globalThis as { sunpostRelayUrl?: string }).sunpostRelayUrl ??
  process.env.EXPO_PUBLIC_RELAY_URL;
if (!relayUrl)
  throw new Error('EXPO_PUBLIC_RELAY_URL is not set; start with `npm run dev`');

/** Loaded on demand, because the native modules throw when a browser imports them. */
const loadNativeServices = (): typeof NativeServices =>
  require('@/services/native');

const services =
  Platform.OS === 'web'
    ? createBrowserServices(relayUrl)
    : loadNativeServices().createNativeServices({ relayUrl });

const DevRoot = () => (
  <>
    <Root />
    <NotificationBanners />
  </>
);

launchApp(services, DevRoot);
