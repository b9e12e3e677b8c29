import { io, type Socket } from 'socket.io-client';

import type {
  CameraStatus,
  DetectionSettings,
  Passage,
  PhoneNotification,
  TalkAck,
  TalkEnded,
  TalkRequest,
} from '@/api/types';
import { createListeners } from '@/helpers/listeners';

import { getDeviceServices } from './device.service';

interface RelayEvents {
  status: (status: CameraStatus) => void;
  passage: (passage: Passage) => void;
  'detection:requested': (settings: DetectionSettings) => void;
  'detection:confirmed': (settings: DetectionSettings) => void;
  notification: (
    notification: PhoneNotification,
    acknowledge: () => void,
  ) => void;
  'talk:busy': () => void;
  'talk:ended': (payload: TalkEnded) => void;
}

interface PhoneEvents {
  'talk:start': (
    request: TalkRequest,
    acknowledge: (response: TalkAck) => void,
  ) => void;
  'talk:audio': (samples: ArrayBuffer) => void;
  'talk:stop': () => void;
}

const LIFECYCLE_EVENTS = ['connect', 'disconnect', 'connect_error'] as const;

type SocketEvents = RelayEvents &
  Record<(typeof LIFECYCLE_EVENTS)[number], () => void>;

export type CameraSocket = Socket<RelayEvents, PhoneEvents>;

const MAX_RECONNECTION_DELAY_MS = 30_000;

const sockets = new Map<string, CameraSocket>();
const eventListeners =
  createListeners<[cameraId: string, event: string, values: unknown[]]>();

/** Subscribes to `event` on every camera's socket, present and future. Returns the unsubscribe function. */
export const subscribeToSocketEvent = <Event extends keyof SocketEvents>(
  event: Event,
  listener: (
    cameraId: string,
    ...values: Parameters<SocketEvents[Event]>
  ) => void,
): (() => void) =>
  eventListeners.subscribe((cameraId, receivedEvent, values) => {
    if (receivedEvent === event)
      listener(cameraId, ...(values as Parameters<SocketEvents[Event]>));
  });

/** The client buffers what is emitted while disconnected: check `connected` first. */
export const getSocket = (cameraId: string): CameraSocket | undefined =>
  sockets.get(cameraId);

export const closeSocket = (cameraId: string): void => {
  const socket = sockets.get(cameraId);
  sockets.delete(cameraId);
  socket?.disconnect();
};

/** Replaces the camera's socket with a new one, which reconnects with backoff and jitter. */
export const openSocket = (cameraId: string, deviceToken: string): void => {
  closeSocket(cameraId);
  const socket: CameraSocket = io(getDeviceServices().relayUrl, {
    path: `/cameras/${cameraId}/socket.io`,
    auth: { token: deviceToken },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  socket.onAny((event: string, ...values: unknown[]) =>
    eventListeners.emit(cameraId, event, values),
  );
  for (const event of LIFECYCLE_EVENTS) {
    socket.on(event, () => eventListeners.emit(cameraId, event, []));
  }
  sockets.set(cameraId, socket);
};

export const closeAllSockets = (): void =>
  [...sockets.keys()].forEach(closeSocket);
