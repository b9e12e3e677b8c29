import type { Schemas } from '../protocol';
import { logStreamError, type StreamClient } from './stream-client';

type ReplayFetch = Schemas['ReplayFetch'];

/** A player shows no frame before it has this many chunks. */
const STARTUP_CHUNK_COUNT = 2;

/**
 * Answers `replay:fetch`. A viewer waits for a stream's first chunks, so they upload at once.
 * Read-ahead uploads one chunk at a time, and only while no startup chunk is in flight.
 */
export class ReplayUploader {
  private readonly startupUploads = new Set<Promise<void>>();
  private readAheadQueue: ReplayFetch[] = [];
  private isReadingAhead = false;
  private controller = new AbortController();

  constructor(private readonly client: StreamClient) {}

  uploadChunk(request: ReplayFetch): void {
    if (request.sequence < STARTUP_CHUNK_COUNT) {
      const upload = this.sendChunk(request);
      this.startupUploads.add(upload);
      void upload.then(() => this.startupUploads.delete(upload));
    } else {
      this.readAheadQueue.push(request);
      if (!this.isReadingAhead) void this.drainReadAheadQueue();
    }
  }

  stopAll(): void {
    this.readAheadQueue = [];
    this.controller.abort();
    this.controller = new AbortController();
  }

  private async drainReadAheadQueue(): Promise<void> {
    this.isReadingAhead = true;
    for (;;) {
      while (this.startupUploads.size > 0)
        await Promise.all(this.startupUploads);
      const request = this.readAheadQueue.shift();
      if (!request) break;
      await this.sendChunk(request);
    }
    this.isReadingAhead = false;
  }

  /** Never rejects. A 410 drops the stream's queued chunks. */
  private async sendChunk({
    streamId,
    sequence,
    start,
    offsetMs,
    durationMs,
  }: ReplayFetch): Promise<void> {
    const { signal } = this.controller;
    const range = {
      start: new Date(start),
      streamOffsetSeconds: offsetMs / 1000,
      durationSeconds: Math.ceil(durationMs / 1000),
    };
    try {
      await this.client.uploadSegment(streamId, sequence, range, signal);
    } catch (error) {
      logStreamError(streamId, error, signal);
      this.readAheadQueue = this.readAheadQueue.filter(
        (queued) => queued.streamId !== streamId,
      );
    }
  }
}
