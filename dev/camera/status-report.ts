import type { CameraState } from './camera-state';
import type { Schemas } from './protocol';

const CARD_CAPACITY_MB = 64 * 1024;

const CARD_USAGE = {
  ok: { cardUsedMB: 42_189, cardTotalMB: CARD_CAPACITY_MB },
  full: { cardUsedMB: CARD_CAPACITY_MB, cardTotalMB: CARD_CAPACITY_MB },
  missing: { cardUsedMB: 0, cardTotalMB: 0 },
  error: { cardUsedMB: 0, cardTotalMB: 0 },
};

export const buildStatusReport = (
  { signal, card, dataMonthMB, data30dMB, batteryPct, charging }: CameraState,
  detection: Schemas['VersionedDetection'],
): Schemas['StatusReport'] => ({
  signal,
  card,
  ...CARD_USAGE[card],
  dataMonthMB,
  data30dMB,
  ...(batteryPct !== null && { batteryPct, charging }),
  detection,
});
