import { z } from 'zod';

/** The values that the control page and the tests can change on a camera. */
export const cameraStateSchema = z.strictObject({
  isPoweredOn: z.boolean(),
  /** While false, the camera keeps capturing and queues its passages. */
  hasNetwork: z.boolean(),
  signal: z.enum(['none', 'weak', 'fair', 'good']),
  card: z.enum(['ok', 'full', 'missing', 'error']),
  /** While false, the card keeps its recordings and adds none. */
  isRecording: z.boolean(),
  /** `null` omits `batteryPct` and `charging` from status reports. */
  batteryPct: z.int().min(0).max(100).nullable(),
  charging: z.boolean(),
  dataMonthMB: z.number().nonnegative(),
  data30dMB: z.number().nonnegative(),
  /** Leaves detection changes unapplied and unconfirmed until it is cleared. */
  isConfirmationHeld: z.boolean(),
  /** Suspends media uploads while the socket stays open. */
  isStreamStalled: z.boolean(),
});

export type CameraState = z.infer<typeof cameraStateSchema>;

export const DEFAULT_CAMERA_STATE: CameraState = {
  isPoweredOn: true,
  hasNetwork: true,
  signal: 'good',
  card: 'ok',
  isRecording: true,
  batteryPct: 82,
  charging: true,
  dataMonthMB: 520,
  data30dMB: 1620,
  isConfirmationHeld: false,
  isStreamStalled: false,
};
