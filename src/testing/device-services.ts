import type {
  DeviceServices,
  PhotoFileStore,
  SecretStore,
} from '@/services/device.service';

const createSecretStore = (): SecretStore => {
  const secrets = new Map<string, string>();
  return {
    getSecret: jest.fn(async (key) => secrets.get(key) ?? null),
    setSecret: jest.fn(async (key, value) => void secrets.set(key, value)),
    deleteSecret: jest.fn(async (key) => void secrets.delete(key)),
  };
};

const createPhotoFileStore = (): PhotoFileStore => {
  const uris = new Set<string>();
  const getUri = (cameraId: string, fileName: string) =>
    `file:///photos/${cameraId}/${fileName}`;
  const listUris = (cameraId: string) =>
    [...uris].filter((uri) => uri.startsWith(getUri(cameraId, '')));
  return {
    findFile: jest.fn(async (cameraId, fileName) => {
      const uri = getUri(cameraId, fileName);
      return uris.has(uri) ? uri : null;
    }),
    writeFile: jest.fn(async (cameraId, fileName) => {
      uris.add(getUri(cameraId, fileName));
      return getUri(cameraId, fileName);
    }),
    listFileNames: jest.fn(async (cameraId) =>
      listUris(cameraId).map((uri) => uri.replace(getUri(cameraId, ''), '')),
    ),
    deleteFiles: jest.fn(async (cameraId, fileNames) =>
      fileNames.forEach((fileName) => uris.delete(getUri(cameraId, fileName))),
    ),
    deleteDirectory: jest.fn(async (cameraId) =>
      listUris(cameraId).forEach((uri) => uris.delete(uri)),
    ),
  };
};

/** In-memory services whose methods are Jest mocks. Each test starts with a new set. */
export const createTestDeviceServices = (): DeviceServices => ({
  relayUrl: 'https://relay.test',
  phoneLabel: 'Test phone',
  secrets: createSecretStore(),
  photoFiles: createPhotoFileStore(),
  pushGateway: {
    register: jest.fn().mockResolvedValue(undefined),
    unregister: jest.fn().mockResolvedValue(undefined),
  },
  notifier: {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    showNotification: jest.fn().mockResolvedValue(undefined),
    cancelNotifications: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps: jest.fn(() => jest.fn()),
  },
  microphone: {
    startCapture: jest.fn(async () => jest.fn()),
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
  },
  sharing: { sharePhoto: jest.fn().mockResolvedValue(undefined) },
  crashReporter: { reportError: jest.fn() },
  openSystemSettings: jest.fn().mockResolvedValue(undefined),
});
