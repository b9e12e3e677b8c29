import { AudioModule, getRecordingPermissionsAsync } from 'expo-audio';

import { microphone } from './microphone.service';

const getStream = () =>
  jest.mocked(AudioModule.AudioStream).mock.results[0].value;

test('passes on each buffer with its own sample rate', async () => {
  const onChunk = jest.fn();
  const data = new ArrayBuffer(2);
  await microphone.startCapture(onChunk);

  getStream().addListener.mock.lastCall[1]({ data, sampleRate: 48_000 });

  expect(onChunk).toHaveBeenCalledWith({ samples: data, sampleRate: 48_000 });
});

test('closes the stream when the capture stops', async () => {
  const stopCapture = await microphone.startCapture(jest.fn());

  stopCapture();

  expect(getStream().stop).toHaveBeenCalled();
});

test('releases a stream that fails to start', async () => {
  const stream = {
    ...new AudioModule.AudioStream(),
    start: () => Promise.reject(new Error('microphone is busy')),
  };
  jest.mocked(AudioModule.AudioStream).mockImplementationOnce(() => stream);

  await expect(microphone.startCapture(jest.fn())).rejects.toThrow(
    'microphone is busy',
  );

  expect(stream.release).toHaveBeenCalled();
});

test('reports a permission that cannot be requested again as blocked', async () => {
  jest
    .mocked(getRecordingPermissionsAsync)
    .mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await microphone.getPermission()).toBe('blocked');
});
