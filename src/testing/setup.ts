import AsyncStorage from '@react-native-async-storage/async-storage';

import { setDeviceServices } from '@/services/device.service';

import { createTestDeviceServices } from './device-services';
import { resetStores } from './stores';

beforeEach(async () => {
  setDeviceServices(createTestDeviceServices());
  resetStores();
  await AsyncStorage.clear();
});
