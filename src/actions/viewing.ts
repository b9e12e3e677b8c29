import { fetchOtherViewing } from '@/api/viewing';
import { addViewing } from '@/helpers/data-usage';
import { getNow } from '@/stores/clock.store';
import { dataPlanStore } from '@/stores/data-plan.store';
import { otherViewingStore, viewingStore } from '@/stores/viewing.store';

import { reportUnexpectedError } from './background';

export const recordViewing = (cameraId: string, seconds: number): void => {
  viewingStore.setValue(
    cameraId,
    addViewing(viewingStore.getValue(cameraId) ?? {}, seconds, getNow()),
  );
};

/** Never rejects: after a failure the last figures stay, until the next refresh. */
export const refreshOtherViewing = async (cameraId: string): Promise<void> => {
  try {
    otherViewingStore.setValue(
      cameraId,
      (await fetchOtherViewing(cameraId)).secondsByDay,
    );
  } catch (error) {
    reportUnexpectedError(error);
  }
};

export const setDataPlan = (cameraId: string, planGB: number | null): void =>
  dataPlanStore.setValue(cameraId, planGB);
