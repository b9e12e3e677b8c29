import AsyncStorage from '@react-native-async-storage/async-storage';

import { setDeviceServices } from '@/services/device.service';

import { createTestDeviceServices } from './device-services';

beforeEach(async () => {
  setDeviceServices(createTestDeviceServices());
  await AsyncStorage.clear();
});
