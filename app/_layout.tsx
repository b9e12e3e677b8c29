export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
export { RootLayout as default } from '@/screens/RootLayout';

/** A screen opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };
