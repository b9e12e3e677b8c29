import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAppStore } from '@/stores/app.store';
import { useStartupStore } from '@/stores/startup.store';

import { runStartup } from './startup';

const storageError = new Error('database is locked');

const failStartup = async () => {
  const getItem = jest.mocked(AsyncStorage.getItem);
  const implementation = getItem.getMockImplementation();
  getItem.mockRejectedValue(storageError);
  await runStartup();
  getItem.mockImplementation(implementation);
};

beforeEach(() => jest.useFakeTimers());

test('stores the error when the camera list cannot be read', async () => {
  await failStartup();

  expect(useStartupStore.getState().error).toBe(storageError);
});

test('starts on a second attempt', async () => {
  await failStartup();

  await runStartup();

  expect(useStartupStore.getState().error).toBeNull();
  expect(useAppStore.getState().isReady).toBe(true);
});
