import { addViewing } from '@/helpers/data-usage';
import { getNow } from '@/stores/clock.store';
import { viewingStore } from '@/stores/viewing.store';

export const recordViewing = (cameraId: string, seconds: number): void => {
  viewingStore.setValue(
    cameraId,
    addViewing(viewingStore.getValue(cameraId) ?? {}, seconds, getNow()),
  );
};
