import { useStartupStore } from '@/stores/startup.store';

import { startApp } from './app';

/** Starts the app. A failure is stored for the root layout, which offers to run this again. */
export const runStartup = async (): Promise<void> => {
  useStartupStore.setState({ error: null });
  await startApp().catch((error: Error) => useStartupStore.setState({ error }));
};
