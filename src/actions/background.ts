import { RelayError } from '@/api/errors';
import { getDeviceServices } from '@/services/device.service';

/** A `RelayError` is expected on a mobile network; any other error is a defect. */
export const reportUnexpectedError = (error: unknown): void => {
  if (!(error instanceof RelayError))
    getDeviceServices().crashReporter.reportError(error);
};

/** For work whose failure the owner does not need to see, because a later refresh repeats it. */
export const runInBackground = (task: Promise<unknown>): void => {
  task.catch(reportUnexpectedError);
};
