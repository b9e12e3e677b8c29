import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/stores/toast.store';

import { reportUnexpectedError } from './background';

/** Tells the owner why an action that they started has failed. */
export const showErrorToast = (error: unknown): void => {
  reportUnexpectedError(error);
  showToast({ tone: 'danger', message: getErrorMessage(error) });
};
