import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { UplinkSocket } from './protocol';
import { BYTES_PER_SAMPLE, encodeWav } from './wav';

export interface Utterance {
  /** The WAV file's name in the output directory. */
  fileName: string;
  startedAt: string;
  durationMs: number;
}

interface OpenUtterance {
  sampleRate: number;
  chunks: Buffer[];
  /** The arrival of the first sample. */
  startedAt?: string;
}

/** Stands in for the loudspeaker: writes each utterance to a WAV file when it ends. */
export class TalkRecorder {
  readonly utterances: Utterance[] = [];
  private current?: OpenUtterance;

  constructor(
    socket: UplinkSocket,
    private readonly outputDirectory: string,
  ) {
    socket.on('talk:start', ({ sampleRate }) => {
      this.finishUtterance();
      this.current = { sampleRate, chunks: [] };
    });
    socket.on('talk:audio', (chunk) => {
      if (!this.current) return;
      this.current.startedAt ??= new Date().toISOString();
      this.current.chunks.push(chunk);
    });
    socket.on('talk:stop', () => this.finishUtterance());
    socket.on('disconnect', () => this.finishUtterance());
  }

  /** The audio received so far in the current utterance; 0 between utterances. */
  get currentDurationMs(): number {
    if (!this.current) return 0;
    const byteCount = this.current.chunks.reduce(
      (sum, chunk) => sum + chunk.length,
      0,
    );
    return (1000 * byteCount) / BYTES_PER_SAMPLE / this.current.sampleRate;
  }

  private finishUtterance(): void {
    if (this.current?.startedAt) {
      const { sampleRate, chunks, startedAt } = this.current;
      const fileName = `${randomUUID()}.wav`;
      mkdirSync(this.outputDirectory, { recursive: true });
      writeFileSync(
        path.join(this.outputDirectory, fileName),
        encodeWav(Buffer.concat(chunks), sampleRate),
      );
      this.utterances.push({
        fileName,
        startedAt,
        durationMs: this.currentDurationMs,
      });
    }
    this.current = undefined;
  }
}
