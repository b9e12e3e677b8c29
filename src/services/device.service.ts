/** Encrypted key-value storage. Keys hold only letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** JPEG files, in one directory per camera. */
export interface PhotoFileStore {
  /** Resolves to a URI for expo-image, or `null` when the file does not exist. */
  findFile(cameraId: string, fileName: string): Promise<string | null>;
  /** Writes the file atomically and resolves to its URI. */
  writeFile(
    cameraId: string,
    fileName: string,
    content: ArrayBuffer,
  ): Promise<string>;
  listFileNames(cameraId: string): Promise<string[]>;
  deleteFiles(cameraId: string, fileNames: string[]): Promise<void>;
  deleteDirectory(cameraId: string): Promise<void>;
}

/**
 * Keeps the phone reachable for a camera's notifications while the app is off
 * screen. Both methods are idempotent, and registrations last for one process.
 */
export interface PushGateway {
  register(cameraId: string, token: string, platform: string): Promise<void>;
  unregister(cameraId: string): Promise<void>;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export type NotificationChannel = 'visitors' | 'activity' | 'health';

/** What a tap on a notification opens. */
export interface NotificationTarget {
  cameraId: string;
  screen: 'passage' | 'my-camera' | 'linked-phones';
  passageId?: string;
}

export interface LocalNotification {
  /** Replaces a shown notification with the same ID. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  timestamp: number;
  photoUri: string | null;
  target: NotificationTarget;
}

export interface Notifier extends Permission {
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotifications(cameraId: string): Promise<void>;
  /** Also reports a tap that preceded the subscription. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export interface AudioChunk {
  /** Mono 16-bit little-endian PCM, about 100 ms. */
  samples: ArrayBuffer;
  sampleRate: number;
}

export interface Microphone extends Permission {
  /** Opens the microphone. Resolves with the function that closes it, after which no chunk arrives. */
  startCapture(onChunk: (chunk: AudioChunk) => void): Promise<() => void>;
}

export interface PhotoSharing {
  /** Opens the system share sheet with a copy of `photoUri` named `fileName`. */
  sharePhoto(photoUri: string, fileName: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that a browser lacks. An entry file builds it and hands it in once. */
export interface DeviceServices {
  /** Origin of the relay, without a trailing slash. */
  relayUrl: string;
  phoneLabel: string;
  secrets: SecretStore;
  photoFiles: PhotoFileStore;
  pushGateway: PushGateway;
  notifier: Notifier;
  microphone: Microphone;
  sharing: PhotoSharing;
  crashReporter: CrashReporter;
  openSystemSettings(): Promise<void>;
}

let deviceServices: DeviceServices | undefined;

export const setDeviceServices = (services: DeviceServices): void => {
  deviceServices = services;
};

export const getDeviceServices = (): DeviceServices => {
  if (!deviceServices) {
    throw new Error('getDeviceServices was called before setDeviceServices');
  }
  return deviceServices;
};
