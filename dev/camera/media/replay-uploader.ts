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
  durationMs: number;
}

interface StreamQueue {
  requests: ReplayFetch[];
  controller: AbortController;
}

/** Of every chunk but a stream's last. */
const CHUNK_DURATION_SECONDS = 2;

/** Answers `replay:fetch`. A stream's chunks go one at a time, so the one that is played first has the whole uplink. */
export class ReplayUploader {
  private readonly client: StreamClient;
  private readonly site: Site;
  private readonly queues = new Map<string, StreamQueue>();

  constructor(options: UploaderOptions) {
    this.client = new StreamClient(options);
    this.site = options.site;
  }

  set isStalled(isStalled: boolean) {
    this.client.isStalled = isStalled;
  }

  uploadChunk(request: ReplayFetch): void {
    const queue = this.queues.get(request.streamId);
    if (queue) queue.requests.push(request);
    else
      void this.drainQueue(request.streamId, {
        requests: [request],
        controller: new AbortController(),
      });
  }

  stopAll(): void {
    this.queues.forEach(({ controller }) => controller.abort());
  }

  /** A 410 drops the rest of the queue. */
  private async drainQueue(
    streamId: string,
    queue: StreamQueue,
  ): Promise<void> {
    const { signal } = queue.controller;
    this.queues.set(streamId, queue);
    try {
      // The iterator also visits the requests that are pushed meanwhile.
      for (const { sequence, start, durationMs } of queue.requests) {
        const request = {
          site: this.site,
          start: new Date(start),
          streamOffsetSeconds: sequence * CHUNK_DURATION_SECONDS,
          durationSeconds: Math.ceil(durationMs / 1000),
        };
        await this.client.uploadSegment(streamId, sequence, request, signal);
      }
    } catch (error) {
      logStreamError(streamId, error, signal);
    } finally {
      this.queues.delete(streamId);
    }
  }
}
