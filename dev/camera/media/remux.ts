import type { EncodedPacket } from 'mediabunny';
import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  NullTarget,
  Output,
} from 'mediabunny';

import type { Clip, Site } from './footage';
import { CLIP_DURATION_SECONDS, getLighting, loadClip } from './footage';

export interface SegmentRequest {
  site: Site;
  /** The wall-clock time of the first frame, which selects the clip and the position in it. */
  start: Date;
  /** The decode time of the first frame, in whole seconds from the start of the stream. */
  streamOffsetSeconds: number;
  /** A whole number of seconds. */
  durationSeconds: number;
}

export interface Segment {
  /** `ftyp` and `moov`; valid for every segment of every clip. */
  initSegment: Buffer;
  /** One `moof` and its `mdat`. */
  mediaSegment: Buffer;
}

const AAC_SAMPLES_PER_PACKET = 1024;

const getVideoPackets = (
  clip: Clip,
  clipSecond: number,
  streamSecond: number,
): EncodedPacket[] =>
  clip.videoPackets
    .filter((packet) => Math.floor(packet.timestamp) === clipSecond)
    .map((packet) =>
      packet.clone({ timestamp: streamSecond + packet.timestamp - clipSecond }),
    );

/** A second is not a whole number of AAC packets, so timestamps follow one packet grid for the whole stream. */
const getAudioPackets = (
  clip: Clip,
  clipSecond: number,
  streamSecond: number,
): EncodedPacket[] => {
  const packetsPerSecond = clip.audioConfig.sampleRate / AAC_SAMPLES_PER_PACKET;
  const firstGridIndex = Math.ceil(streamSecond * packetsPerSecond);
  const packetCount =
    Math.ceil((streamSecond + 1) * packetsPerSecond) - firstGridIndex;
  const firstClipIndex = Math.floor(clipSecond * packetsPerSecond);
  return clip.audioPackets
    .slice(firstClipIndex, firstClipIndex + packetCount)
    .map((packet, index) =>
      packet.clone({
        timestamp: (firstGridIndex + index) / packetsPerSecond,
        duration: 1 / packetsPerSecond,
      }),
    );
};

/** Remuxes the footage of `site` at the wall-clock time `start` into fragmented MP4, without re-encoding. */
export const createSegment = async ({
  site,
  start,
  streamOffsetSeconds,
  durationSeconds,
}: SegmentRequest): Promise<Segment> => {
  const initBoxes: Buffer[] = [];
  const mediaBoxes: Buffer[] = [];
  const output = new Output({
    target: new NullTarget(),
    format: new Mp4OutputFormat({
      fastStart: 'fragmented',
      minimumFragmentDuration: durationSeconds + 1,
      onFtyp: (box) => initBoxes.push(Buffer.from(box)),
      onMoov: (box) => initBoxes.push(Buffer.from(box)),
      onMoof: (box) => mediaBoxes.push(Buffer.from(box)),
      onMdat: (box) => mediaBoxes.push(Buffer.from(box)),
    }),
  });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSource = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(videoSource);
  output.addAudioTrack(audioSource);
  await output.start();

  const clip = await loadClip(site, getLighting(start));
  const startEpochSecond = Math.floor(start.getTime() / 1000);
  for (let second = 0; second < durationSeconds; second++) {
    const clipSecond = (startEpochSecond + second) % CLIP_DURATION_SECONDS;
    const streamSecond = streamOffsetSeconds + second;
    for (const packet of getVideoPackets(clip, clipSecond, streamSecond)) {
      await videoSource.add(packet, { decoderConfig: clip.videoConfig });
    }
    for (const packet of getAudioPackets(clip, clipSecond, streamSecond)) {
      await audioSource.add(packet, { decoderConfig: clip.audioConfig });
    }
  }
  await output.finalize();

  return {
    initSegment: Buffer.concat(initBoxes),
    mediaSegment: Buffer.concat(mediaBoxes),
  };
};
