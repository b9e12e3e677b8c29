import { setTimeout as sleep } from 'node:timers/promises';

import type { Site } from './footage';
import { createSegment } from './remux';
import {
  isStreamGone,
  StreamClient,
  type UploaderOptions,
} from './stream-client';

const SEGMENT_DURATION_MS = 1000;
const INITIAL_SEGMENT_COUNT = 3;
/** The length of the relay's playlist. A longer backlog would only keep the viewer behind real time. */
const MAX_BACKLOG_SEGMENT_COUNT = 6;
const RETRY_DELAY_MS = 500;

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
      if (!isStreamGone(error))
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

  /** Uploads the last three seconds at once, then each further second as it ends. Rejects on a 410 or an abort. */
  private async uploadStream(
    streamId: string,
    signal: AbortSignal,
  ): Promise<void> {
    const streamStartMs =
      Date.now() - INITIAL_SEGMENT_COUNT * SEGMENT_DURATION_MS;
    let hasInitSegment = false;
    let sequence = 0;
    for (;;) {
      const recordedCount = Math.floor(
        (Date.now() - streamStartMs) / SEGMENT_DURATION_MS,
      );
      if (recordedCount - sequence > MAX_BACKLOG_SEGMENT_COUNT)
        sequence = recordedCount - INITIAL_SEGMENT_COUNT;
      const startMs = streamStartMs + sequence * SEGMENT_DURATION_MS;
      await sleep(
        Math.max(0, startMs + SEGMENT_DURATION_MS - Date.now()),
        undefined,
        { signal },
      );

      const { initSegment, mediaSegment } = await createSegment({
        site: this.site,
        start: new Date(startMs),
        streamOffsetSeconds: sequence,
        durationSeconds: 1,
      });
      const upload = async (fileName: string, data: Buffer) =>
        !this.isStalled &&
        this.client.uploadFile(streamId, fileName, data, signal);

      hasInitSegment ||= await upload('init.mp4', initSegment);
      if (hasInitSegment && (await upload(`${sequence}.m4s`, mediaSegment)))
        sequence++;
      else await sleep(RETRY_DELAY_MS, undefined, { signal });
    }
  }
}
