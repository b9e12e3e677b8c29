import { dataPlanStore } from '@/stores/data-plan.store';

/** The monthly plan in gigabytes, if the owner has entered one. */
export const useDataPlan = (cameraId: string): number | undefined =>
  dataPlanStore.useValue(cameraId) ?? undefined;
