import type { Socket } from 'socket.io-client';

import type { components } from '../../src/api/schema';

/** The relay's payload types, generated from its OpenAPI document. */
export type Schemas = components['schemas'];

/** One line of the output of `sunpost-relay provision`. */
export interface CameraCredentials {
  cameraId: string;
  activationCode: string;
  cameraToken: string;
}

interface RelayEvents {
  'detection:apply': (
    settings: Schemas['VersionedDetection'],
    acknowledge: (response: Schemas['DetectionAck']) => void,
  ) => void;
  'signal:probe': () => void;
  'talk:start': (format: Schemas['TalkCommand']) => void;
  'talk:audio': (pcm: Buffer) => void;
  'talk:stop': () => void;
  'replay:fetch': (command: Schemas['ReplayFetch']) => void;
  'live:start': (command: Schemas['StreamCommand']) => void;
  'live:stop': (command: Schemas['StreamCommand']) => void;
}

interface CameraEvents {
  'recordings:update': (
    update: Schemas['RecordingsUpdate'],
    acknowledge: (
      response: Schemas['RecordingsAck'] | Schemas['ErrorBody'],
    ) => void,
  ) => void;
  'status:report': (
    report: Schemas['StatusReport'],
    acknowledge: (
      response: Schemas['StatusReportAck'] | Schemas['ErrorBody'],
    ) => void,
  ) => void;
}

export type UplinkSocket = Socket<RelayEvents, CameraEvents>;
