import type { CameraStatus, DetectionSettings, Passage } from '@/api/types';
import type { Camera } from '@/stores/cameras.store';

export const CAMERA_ID = 'camera-1';
export const DAY_MS = 86_400_000;

export const getPastTime = (ageMs: number): string =>
  new Date(Date.now() - ageMs).toISOString();

export const buildCamera = (overrides: Partial<Camera> = {}): Camera => ({
  id: CAMERA_ID,
  name: 'North field',
  model: 'Sunpost S1',
  linkedAt: getPastTime(DAY_MS),
  notifyEnabled: true,
  sortIndex: 0,
  isRevoked: false,
  ...overrides,
});

export const buildStatus = (
  overrides: Partial<CameraStatus> = {},
): CameraStatus => ({
  cameraId: CAMERA_ID,
  online: true,
  stateSince: getPastTime(3_600_000),
  lastSeen: getPastTime(0),
  reportedAt: getPastTime(0),
  relayTime: getPastTime(0),
  signal: 'good',
  card: 'ok',
  cardUsedMB: 42_189,
  cardTotalMB: 65_536,
  dataMonthMB: 520,
  data30dMB: 1740,
  batteryPct: 82,
  charging: true,
  ...overrides,
});

export const buildDetection = (
  overrides: Partial<DetectionSettings> = {},
): DetectionSettings => {
  const { enabled = true, level = 'medium' } = overrides;
  return {
    cameraId: CAMERA_ID,
    enabled,
    level,
    updatedAt: getPastTime(0),
    pending: false,
    version: 0,
    revision: 0,
    confirmedSettings: { enabled, level },
    ...overrides,
  };
};

let passageCount = 0;

export const buildPassage = (overrides: Partial<Passage> = {}): Passage => {
  passageCount += 1;
  const { id = `passage-${passageCount}`, cameraId = CAMERA_ID } = overrides;
  return {
    id,
    cameraId,
    at: getPastTime(60_000),
    category: 'animal',
    sentence: 'A horse is grazing.',
    photoUrl: `/cameras/${cameraId}/passages/${id}/photo.jpg`,
    thumbUrl: `/cameras/${cameraId}/passages/${id}/thumb.jpg`,
    ...overrides,
  };
};
