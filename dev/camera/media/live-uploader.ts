import { setTimeout as sleep } from 'node:timers/promises';

import { logStreamError, type StreamClient } from './stream-client';

const SEGMENT_DURATION_MS = 1000;
const INITIAL_SEGMENT_COUNT = 3;
/** The length of the relay's playlist. A longer backlog would only keep the viewer behind real time. */
const MAX_BACKLOG_SEGMENT_COUNT = 6;

/** Answers `live:start` and `live:stop`. A camera uploads one live stream at a time. */
export class LiveUploader {
  private stream?: { id: string; controller: AbortController };

  constructor(
    private readonly client: StreamClient,
    private readonly getTimeMs: () => number = Date.now,
  ) {}

  get isStreaming(): boolean {
    return this.stream !== undefined;
  }

  start(streamId: string): void {
    if (this.stream?.id === streamId) return;
    this.stopAll();
    const controller = new AbortController();
    this.stream = { id: streamId, controller };
    this.uploadStream(streamId, controller.signal).catch((error: unknown) => {
      logStreamError(streamId, error, controller.signal);
      if (!controller.signal.aborted) this.stopAll();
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
      this.getTimeMs() - INITIAL_SEGMENT_COUNT * SEGMENT_DURATION_MS;
    const getStartMs = (sequence: number) =>
      streamStartMs + sequence * SEGMENT_DURATION_MS;
    const uploadSecond = (sequence: number) =>
      this.client.uploadSegment(
        streamId,
        sequence,
        {
          start: new Date(getStartMs(sequence)),
          streamOffsetSeconds: sequence,
          durationSeconds: 1,
        },
        signal,
      );

    // The viewer waits for all of these, so none of them waits for another's response.
    await Promise.all(
      Array.from({ length: INITIAL_SEGMENT_COUNT }, (_, sequence) =>
        uploadSecond(sequence),
      ),
    );

    for (let sequence = INITIAL_SEGMENT_COUNT; ; sequence++) {
      const recordedCount = Math.floor(
        (this.getTimeMs() - streamStartMs) / SEGMENT_DURATION_MS,
      );
      const backlogCount = recordedCount - sequence;
      if (backlogCount > MAX_BACKLOG_SEGMENT_COUNT) {
        // The relay's playlist skips a gap once three segments follow it.
        sequence = recordedCount - INITIAL_SEGMENT_COUNT;
      }
      await sleep(
        Math.max(0, getStartMs(sequence + 1) - this.getTimeMs()),
        undefined,
        { signal },
      );
      await uploadSecond(sequence);
    }
  }
}
