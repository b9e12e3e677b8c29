import type { Site } from './footage';
import {
  logStreamError,
  StreamClient,
  type UploaderOptions,
} from './stream-client';

export interface ReplayFetch {
  streamId: string;
  sequence: number;
  /** RFC 3339. */
  start: string;
  /** The decode time of the first frame. */
  offsetMs: number;
  durationMs: number;
}

/** A player shows no frame before it has this many chunks. */
const STARTUP_CHUNK_COUNT = 2;

/**
 * Answers `replay:fetch`. A viewer waits for a stream's first chunks, so they go at once.
 * Read-ahead goes one chunk at a time, and only while no such chunk is under way.
 */
export class ReplayUploader {
  private readonly client: StreamClient;
  private readonly site: Site;
  private readonly startupUploads = new Set<Promise<void>>();
  private readAheadQueue: ReplayFetch[] = [];
  private isReadingAhead = false;
  private controller = new AbortController();

  constructor(options: UploaderOptions) {
    this.client = new StreamClient(options);
    this.site = options.site;
  }

  set isStalled(isStalled: boolean) {
    this.client.isStalled = isStalled;
  }

  uploadChunk(request: ReplayFetch): void {
    if (request.sequence < STARTUP_CHUNK_COUNT) {
      const upload: Promise<void> = this.sendChunk(request).then(
        () => void this.startupUploads.delete(upload),
      );
      this.startupUploads.add(upload);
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
    const request = {
      site: this.site,
      start: new Date(start),
      streamOffsetSeconds: offsetMs / 1000,
      durationSeconds: Math.ceil(durationMs / 1000),
    };
    try {
      await this.client.uploadSegment(streamId, sequence, request, signal);
    } catch (error) {
      logStreamError(streamId, error, signal);
      this.readAheadQueue = this.readAheadQueue.filter(
        (queued) => queued.streamId !== streamId,
      );
    }
  }
}
