import { setTimeout as sleep } from 'node:timers/promises';

import { HttpStatusCode, isAxiosError } from 'axios';

import type { Site } from './footage';
import { createSegment } from './remux';
import type { UploaderOptions } from './stream-client';
import { StreamClient } from './stream-client';

const SEGMENT_DURATION_MS = 1000;
const INITIAL_SEGMENT_COUNT = 3;
const STALL_POLL_INTERVAL_MS = 500;

/** Answers `live:start` and `live:stop`. A camera uploads one live stream at a time. */
export class LiveUploader {
  /** While true, uploads are held back, as on a congested 4G link. */
  isStalled = false;

  private readonly client: StreamClient;
  private readonly site: Site;
  private stream?: { id: string; controller: AbortController };

  constructor(options: UploaderOptions) {
    this.client = new StreamClient(options);
    this.site = options.site;
  }

  get isStreaming(): boolean {
    return this.stream !== undefined;
  }

  start(streamId: string): void {
    if (this.stream?.id === streamId) return;
    this.stopAll();
    const controller = new AbortController();
    this.stream = { id: streamId, controller };
    this.uploadStream(streamId, controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) return;
      this.stopAll();
      if (isAxiosError(error) && error.status === HttpStatusCode.Gone) return;
      console.error(`Live stream ${streamId} failed: ${String(error)}`);
    });
  }

  stop(streamId: string): void {
    if (this.stream?.id === streamId) this.stopAll();
  }

  stopAll(): void {
    this.stream?.controller.abort();
    this.stream = undefined;
  }

  /** Uploads the last three seconds at once, then each further second as it ends. Rejects when `signal` aborts. */
  private async uploadStream(
    streamId: string,
    signal: AbortSignal,
  ): Promise<void> {
    const streamStartMs =
      Date.now() - INITIAL_SEGMENT_COUNT * SEGMENT_DURATION_MS;
    for (let sequence = 0; ; sequence++) {
      const startMs = streamStartMs + sequence * SEGMENT_DURATION_MS;
      await sleep(
        Math.max(0, startMs + SEGMENT_DURATION_MS - Date.now()),
        undefined,
        { signal },
      );
      while (this.isStalled)
        await sleep(STALL_POLL_INTERVAL_MS, undefined, { signal });
      const { initSegment, mediaSegment } = await createSegment({
        site: this.site,
        start: new Date(startMs),
        streamOffsetSeconds: sequence,
        durationSeconds: 1,
      });
      if (sequence === 0)
        await this.client.uploadInitSegment(streamId, initSegment, signal);
      await this.client.uploadMediaSegment(
        streamId,
        sequence,
        mediaSegment,
        signal,
      );
    }
  }
}
