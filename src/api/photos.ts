import { runWithDeviceToken, sendRequest } from './client';
import { RelayError } from './errors';

/** Rejects with `not_found` for the relay's 404, and with `network` for any other response that is not a JPEG. */
export const fetchPhoto = (
  cameraId: string,
  url: string,
): Promise<ArrayBuffer> =>
  runWithDeviceToken(cameraId, async (deviceToken) => {
    const { status, headers, data } = await sendRequest(
      // A copy in the platform's HTTP cache would outlive the file that the app deletes.
      {
        url,
        responseType: 'arraybuffer',
        headers: { 'Cache-Control': 'no-store' },
      },
      deviceToken,
    );
    const contentType = headers['content-type'];
    if (status === 200 && contentType === 'image/jpeg')
      return data as ArrayBuffer;
    throw new RelayError(
      status === 404 && contentType === 'application/json'
        ? 'not_found'
        : 'network',
    );
  });
