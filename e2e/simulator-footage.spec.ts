import { expect, test } from '@playwright/test';
import {
  BufferSource,
  EncodedPacketSink,
  Input,
  type InputTrack,
  MP4,
} from 'mediabunny';

import { loadClip } from '../dev/camera/media/footage';
import { createSegment, type Segment } from '../dev/camera/media/remux';

const SEGMENT_COUNT = 30;
/** The stream loops twice and changes from the day clip to the dusk clip. */
const STREAM_START_MS = new Date(2027, 0, 10, 16, 59, 45).getTime();

const createSecond = (sequence: number): Promise<Segment> =>
  createSegment({
    site: 'north',
    start: new Date(STREAM_START_MS + sequence * 1000),
    streamOffsetSeconds: sequence,
    durationSeconds: 1,
  });

const openStream = async (): Promise<Input> => {
  const parts = [(await createSecond(0)).initSegment];
  for (let sequence = 0; sequence < SEGMENT_COUNT; sequence++) {
    parts.push((await createSecond(sequence)).mediaSegment);
  }
  return new Input({
    source: new BufferSource(Buffer.concat(parts)),
    formats: [MP4],
  });
};

const expectContinuousTimestamps = async (track: InputTrack) => {
  let expectedTimestamp = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    expect(packet.timestamp).toBeCloseTo(expectedTimestamp, 4);
    expectedTimestamp = packet.timestamp + packet.duration;
  }
  expect(expectedTimestamp).toBeCloseTo(SEGMENT_COUNT, 1);
};

test('video and audio timestamps are continuous across loops and clips', async () => {
  const tracks = await (await openStream()).getTracks();

  expect(tracks.map(({ codec }) => codec)).toEqual(['avc', 'aac']);
  for (const track of tracks) await expectContinuousTimestamps(track);
});

// The init segments themselves are not compared, because each holds its creation time.
test('every clip has the same decoder configuration, so one init segment serves all', async () => {
  const { videoConfig, audioConfig } = await loadClip('north', 'day');

  for (const site of ['north', 'river'] as const) {
    for (const lighting of ['day', 'dusk', 'night'] as const) {
      const clip = await loadClip(site, lighting);
      expect(clip.videoConfig, `${site}-${lighting}`).toEqual(videoConfig);
      expect(clip.audioConfig, `${site}-${lighting}`).toEqual(audioConfig);
    }
  }
});
