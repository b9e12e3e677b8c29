import http from 'node:http';
import https from 'node:https';

import type { AxiosInstance } from 'axios';
import { create } from 'axios';

import type { Site } from './footage';

export interface UploaderOptions {
  /** `{relay}/cameras/{cameraId}/uplink` */
  uplinkUrl: string;
  cameraToken: string;
  site: Site;
}

const UPLOAD_TIMEOUT_MS = 10_000;

/** Uploads the files of a stream over kept-alive connections: a new one costs several 4G round trips. */
export class StreamClient {
  private readonly client: AxiosInstance;

  constructor({ uplinkUrl, cameraToken }: UploaderOptions) {
    this.client = create({
      baseURL: `${uplinkUrl}/streams`,
      headers: {
        Authorization: `Bearer ${cameraToken}`,
        'Content-Type': 'video/mp4',
      },
      httpAgent: new http.Agent({ keepAlive: true }),
      httpsAgent: new https.Agent({ keepAlive: true }),
      maxRedirects: 0,
      timeout: UPLOAD_TIMEOUT_MS,
    });
  }

  async uploadInitSegment(
    streamId: string,
    data: Buffer,
    signal?: AbortSignal,
  ): Promise<void> {
    await this.client.put(`/${streamId}/init.mp4`, data, { signal });
  }

  async uploadMediaSegment(
    streamId: string,
    sequence: number,
    data: Buffer,
    signal?: AbortSignal,
  ): Promise<void> {
    await this.client.put(`/${streamId}/${sequence}.m4s`, data, { signal });
  }
}
