import type { Socket } from 'socket.io-client';

/** One line of the output of `sunpost-relay provision`. */
export interface CameraCredentials {
  cameraId: string;
  activationCode: string;
  cameraToken: string;
}

export type Category = 'person' | 'vehicle' | 'animal' | 'other';
export interface AppliedDetection {
  version: number;
  enabled: boolean;
  level: 'low' | 'medium' | 'high';
}
export type StatusReport = Record<string, unknown>;

interface RelayEvents {
  'live:start': (payload: { streamId: string }) => void;
  'live:stop': (payload: { streamId: string }) => void;
}

interface CameraEvents {
  'status:report': (
    report: StatusReport,
    acknowledge: (response: { relayTime: string }) => void,
  ) => void;
}

export type UplinkSocket = Socket<RelayEvents, CameraEvents>;
