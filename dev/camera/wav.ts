export const BYTES_PER_SAMPLE = 2;

const HEADER_LENGTH = 44;
const SAMPLE_RATE_OFFSET = 24;

export interface Audio {
  sampleRate: number;
  samples: Int16Array;
}

/** Prefixes mono 16-bit little-endian `pcm` with the canonical RIFF header. */
export const encodeWav = (pcm: Buffer, sampleRate: number): Buffer => {
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_LENGTH - 8 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk length
  header.writeUInt16LE(1, 20); // Integer PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRate, SAMPLE_RATE_OFFSET);
  header.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28); // Byte rate
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34); // Bit depth
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
};

/** The inverse of `encodeWav`. */
export const decodeWav = (wav: Buffer): Audio => ({
  sampleRate: wav.readUInt32LE(SAMPLE_RATE_OFFSET),
  samples: new Int16Array(Uint8Array.from(wav.subarray(HEADER_LENGTH)).buffer),
});
