import { EventEmitter } from 'node:events';

import type { ManagerOptions, SocketOptions } from 'socket.io-client';

type Options = Partial<ManagerOptions & SocketOptions>;
type AnyListener = (event: string, ...values: unknown[]) => void;

/** The part of a Socket.IO client socket that the app uses, driven by the test. */
export class FakeSocket {
  connected = false;
  active = true;
  readonly emit = jest.fn();
  private readonly emitter = new EventEmitter();
  private readonly anyListeners: AnyListener[] = [];

  constructor(readonly options: Options) {}

  on(event: string, listener: () => void): void {
    this.emitter.on(event, listener);
  }

  onAny(listener: AnyListener): void {
    this.anyListeners.push(listener);
  }

  disconnect(): void {
    const wasConnected = this.connected;
    this.connected = false;
    this.active = false;
    if (wasConnected) this.emitter.emit('disconnect');
  }

  acceptConnection(): void {
    this.connected = true;
    this.emitter.emit('connect');
  }

  refuseConnection(): void {
    this.active = false;
    this.emitter.emit('connect_error');
  }

  receiveEvent(event: string, ...values: unknown[]): void {
    this.anyListeners.forEach((listener) => listener(event, ...values));
  }
}

/** Usage: `jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'))`. */
export const io = jest.fn(
  (_url: string, options: Options) => new FakeSocket(options),
);

/** The socket most recently opened for the camera in this test. */
export const getFakeSocket = (cameraId: string): FakeSocket => {
  const socket = io.mock.results
    .map(({ value }) => value as FakeSocket)
    .findLast(
      ({ options }) => options.path === `/cameras/${cameraId}/socket.io`,
    );
  if (!socket) throw new Error(`No socket was opened for camera ${cameraId}`);
  return socket;
};
