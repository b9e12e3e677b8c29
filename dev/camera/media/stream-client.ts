import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  type AxiosInstance,
  create,
  HttpStatusCode,
  isAxiosError,
} from 'axios';

import type { Site } from './footage';
import { createSegment, type SegmentRequest } from './remux';

export interface StreamClientOptions {
  /** `{relay}/cameras/{cameraId}/uplink` */
  uplinkUrl: string;
  cameraToken: string;
  site: Site;
}

type SegmentRange = Omit<SegmentRequest, 'site'>;

const UPLOAD_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 500;

const isStreamGone = (error: unknown): boolean =>
  isAxiosError(error) && error.status === HttpStatusCode.Gone;

/** Logs `error`, unless it is the normal end of a stream: a 410, or an abort of `signal`. */
export const logStreamError = (
  streamId: string,
  error: unknown,
  signal: AbortSignal,
): void => {
  if (!signal.aborted && !isStreamGone(error))
    console.error(`Stream ${streamId} failed: ${String(error)}`);
};

/** Uploads the files of a stream over kept-alive connections: a new one costs several 4G round trips. */
export class StreamClient {
  /** While true, uploads are suspended, as on a congested 4G link. */
  isStalled = false;

  private readonly client: AxiosInstance;
  private readonly site: Site;

  constructor({ uplinkUrl, cameraToken, site }: StreamClientOptions) {
    this.site = site;
    this.client = create({
      baseURL: `${uplinkUrl}/streams`,
      headers: {
        Authorization: `Bearer ${cameraToken}`,
        'Content-Type': 'video/mp4',
      },
      httpAgent: new http.Agent({ keepAlive: true }),
      httpsAgent: new https.Agent({ keepAlive: true }),
      maxRedirects: 0,
      proxy: false,
      timeout: UPLOAD_TIMEOUT_MS,
    });
  }

  /** Uploads the init segment alongside segment 0, which saves a round trip. */
  async uploadSegment(
    streamId: string,
    sequence: number,
    range: SegmentRange,
    signal: AbortSignal,
  ): Promise<void> {
    const { initSegment, mediaSegment } = await createSegment({
      ...range,
      site: this.site,
    });
    await Promise.all([
      sequence === 0 &&
        this.uploadFile(streamId, 'init.mp4', initSegment, signal),
      this.uploadFile(streamId, `${sequence}.m4s`, mediaSegment, signal),
    ]);
  }

  /** Retries until the relay has the file. Rejects on a 410 or an abort. */
  private async uploadFile(
    streamId: string,
    fileName: string,
    data: Buffer,
    signal: AbortSignal,
  ): Promise<void> {
    for (;;) {
      try {
        if (!this.isStalled) {
          await this.client.put(`/${streamId}/${fileName}`, data, { signal });
          return;
        }
      } catch (error) {
        if (isStreamGone(error)) throw error;
      }
      await sleep(RETRY_DELAY_MS, undefined, { signal });
    }
  }
}
