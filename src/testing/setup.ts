import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { setDeviceServices } from '@/services/device.service';

import { createTestDeviceServices } from './device-services';
import { resetStores } from './stores';

// The default of 1 s is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  setDeviceServices(createTestDeviceServices());
  resetStores();
  await AsyncStorage.clear();
});
