import { runWithDeviceToken, sendRequest } from './client';
import { RelayError } from './errors';

/** Rejects with `not_found` for a 404, and with `network` for any other response that is not a JPEG. */
export const fetchPhoto = (
  cameraId: string,
  url: string,
): Promise<ArrayBuffer> =>
  runWithDeviceToken(cameraId, async (deviceToken) => {
    const { status, headers, data } = await sendRequest(
      { url, responseType: 'arraybuffer' },
      deviceToken,
    );
    if (status === 200 && headers['content-type'] === 'image/jpeg')
      return data as ArrayBuffer;
    throw new RelayError(status === 404 ? 'not_found' : 'network');
  });
