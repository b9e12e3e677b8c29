import { z } from 'zod';
import { create } from 'zustand';

/** The categories that have a notification switch. `other` follows `animal`. */
export const SWITCHABLE_CATEGORIES = ['person', 'vehicle', 'animal'] as const;

export type SwitchableCategory = (typeof SWITCHABLE_CATEGORIES)[number];

export const cameraSchema = z.object({
  id: z.string(),
  name: z.string(),
  model: z.string(),
  linkedAt: z.iso.datetime(),
  location: z.object({ lat: z.number(), lon: z.number() }).optional(),
  notifyEnabled: z.boolean(),
  mutedCategories: z.array(z.enum(SWITCHABLE_CATEGORIES)).optional(),
  /** On the relay's clock. It stays once it has passed. */
  snoozedUntil: z.iso.datetime().optional(),
  sortIndex: z.int(),
  /** The relay revoked the link, or the device token is missing. */
  isRevoked: z.boolean(),
});

export type Camera = z.infer<typeof cameraSchema>;

interface CamerasStore {
  /** Ordered by `sortIndex`. */
  cameras: Camera[];
  selectedCameraId: string | undefined;
}

export const useCamerasStore = create<CamerasStore>(() => ({
  cameras: [],
  selectedCameraId: undefined,
}));

export const findCamera = (
  { cameras }: CamerasStore,
  cameraId: string | undefined,
): Camera | undefined => cameras.find(({ id }) => id === cameraId);

/** Falls back to the first camera. */
export const findSelectedCamera = (state: CamerasStore): Camera | undefined =>
  findCamera(state, state.selectedCameraId) ?? state.cameras[0];

export const getCameras = (): Camera[] => useCamerasStore.getState().cameras;

export const getCamera = (cameraId: string): Camera | undefined =>
  findCamera(useCamerasStore.getState(), cameraId);

/** The cameras for which this phone holds a working token. */
export const getLinkedCameraIds = (): string[] =>
  getCameras()
    .filter(({ isRevoked }) => !isRevoked)
    .map(({ id }) => id);
