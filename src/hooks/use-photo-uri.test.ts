import { act, renderHook } from '@testing-library/react-native';

import { getDeviceServices } from '@/services/device.service';
import { buildPassage, CAMERA_ID } from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { buildErrorReply, JPEG_REPLY, mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import { usePhotoUri } from './use-photo-uri';

jest.useFakeTimers();

const passage = buildPassage({ id: 'horse' });
const ROUTE = `GET ${passage.thumbUrl}`;
const FILE_URI = `file:///photos/${CAMERA_ID}/horse.thumb.jpg`;

const renderThumbnail = () =>
  renderHook((item) => usePhotoUri(item, 'thumb'), { initialProps: passage });

let relay;
beforeEach(() => {
  relay = mockRelay();
  seedCamera();
});

test('downloads a photo once for two views', async () => {
  relay.on(ROUTE, JPEG_REPLY);
  const views = [renderThumbnail(), renderThumbnail()];
  await advanceTime(0);

  expect(views.map(({ result }) => result.current.uri)).toEqual([
    FILE_URI,
    FILE_URI,
  ]);
  expect(relay.requests).toHaveLength(1);
});

test('shows a stored file with no network', async () => {
  await getDeviceServices().photoFiles.writeFile(
    CAMERA_ID,
    'horse.thumb.jpg',
    new ArrayBuffer(4),
  );
  const { result } = renderThumbnail();
  await advanceTime(0);
  expect(result.current).toMatchObject({ uri: FILE_URI, hasFailed: false });
});

test("does not store a proxy's page as the photo", async () => {
  relay.on(ROUTE, { data: new ArrayBuffer(4), contentType: 'text/html' });
  const { result } = renderThumbnail();
  await advanceTime(0);

  expect(result.current).toMatchObject({ uri: undefined, hasFailed: true });
  expect(getDeviceServices().photoFiles.writeFile).not.toHaveBeenCalled();
});

test('does not retry a photo that the relay lacks', async () => {
  relay.on(ROUTE, buildErrorReply(404, 'not_found'));
  renderThumbnail();
  await advanceTime(60_000);
  expect(relay.requests).toHaveLength(1);
});

test('fills in a thumbnail that failed for 10 seconds', async () => {
  const { result } = renderThumbnail();
  await advanceTime(10_000);
  relay.on(ROUTE, JPEG_REPLY);
  await advanceTime(10_000);
  expect(result.current).toMatchObject({ uri: FILE_URI, hasFailed: false });
});

test("never shows the previous passage's photo in a recycled row", async () => {
  relay.on(ROUTE, JPEG_REPLY);
  const { result, rerender } = renderThumbnail();
  await advanceTime(0);

  rerender(buildPassage());

  expect(result.current).toMatchObject({ uri: undefined, hasFailed: false });
  await advanceTime(0);
});

describe('when the image cannot show its file', () => {
  let result;
  const failImage = () =>
    act(async () => {
      result.current.handleImageError();
      await jest.advanceTimersByTimeAsync(0);
    });

  beforeEach(async () => {
    relay.on(ROUTE, JPEG_REPLY);
    ({ result } = renderThumbnail());
    await advanceTime(0);
    await getDeviceServices().photoFiles.deleteDirectory(CAMERA_ID);
    await failImage();
    await advanceTime(0);
  });

  test('downloads it again', () => {
    expect(relay.requests).toHaveLength(2);
    expect(result.current.uri).toBe(FILE_URI);
  });

  test('fails after a second error', async () => {
    await failImage();
    expect(result.current).toMatchObject({ uri: undefined, hasFailed: true });
  });
});
