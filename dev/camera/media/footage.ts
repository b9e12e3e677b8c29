import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { EncodedPacket, InputTrack } from 'mediabunny';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

export type Site = 'north' | 'river';
export type Lighting = 'day' | 'dusk' | 'night';

/** A looping clip. All clips share one decoder configuration and have a key frame on every whole second. */
export interface Clip {
  videoConfig: VideoDecoderConfig;
  audioConfig: AudioDecoderConfig;
  videoPackets: EncodedPacket[];
  audioPackets: EncodedPacket[];
}

export const CLIP_DURATION_SECONDS = 12;

const CLIP_DIRECTORY = path.join(__dirname, '../../fixtures/clips');

const clipsByFileName = new Map<string, Promise<Clip>>();

/** Returns the lighting for the local hour of `at`. Dawn uses the dusk footage. */
export const getLighting = (at: Date): Lighting => {
  const hour = at.getHours();
  if (hour < 6 || hour >= 20) return 'night';
  if (hour < 8 || hour >= 17) return 'dusk';
  return 'day';
};

const readPackets = async (track: InputTrack): Promise<EncodedPacket[]> => {
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    // The AAC priming packet has a negative timestamp and would be audible on every loop.
    if (packet.timestamp >= 0) packets.push(packet);
  }
  return packets;
};

const readClip = async (fileName: string): Promise<Clip> => {
  const source = new BufferSource(
    await readFile(path.join(CLIP_DIRECTORY, fileName)),
  );
  const input = new Input({ source, formats: [MP4] });
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  const videoConfig = await videoTrack?.getDecoderConfig();
  const audioConfig = await audioTrack?.getDecoderConfig();
  if (!videoTrack || !audioTrack || !videoConfig || !audioConfig) {
    throw new Error(
      `Clip ${fileName} must have a video track and an audio track`,
    );
  }
  return {
    videoConfig,
    audioConfig,
    videoPackets: await readPackets(videoTrack),
    audioPackets: await readPackets(audioTrack),
  };
};

export const loadClip = (site: Site, lighting: Lighting): Promise<Clip> => {
  const fileName = `${site}-${lighting}.mp4`;
  const clip = clipsByFileName.get(fileName) ?? readClip(fileName);
  clipsByFileName.set(fileName, clip);
  return clip;
};
