import http from 'node:http';
import https from 'node:https';

import type { AxiosInstance } from 'axios';
import { create, HttpStatusCode, isAxiosError } from 'axios';

import type { Site } from './footage';

export interface UploaderOptions {
  /** `{relay}/cameras/{cameraId}/uplink` */
  uplinkUrl: string;
  cameraToken: string;
  site: Site;
}

const UPLOAD_TIMEOUT_MS = 10_000;

export const isStreamGone = (error: unknown): boolean =>
  isAxiosError(error) && error.status === HttpStatusCode.Gone;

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
      proxy: false,
      timeout: UPLOAD_TIMEOUT_MS,
    });
  }

  /** Resolves to false after a failure that is worth a retry. Rejects on a 410 or an abort. */
  async uploadFile(
    streamId: string,
    fileName: string,
    data: Buffer,
    signal: AbortSignal,
  ): Promise<boolean> {
    try {
      await this.client.put(`/${streamId}/${fileName}`, data, { signal });
      return true;
    } catch (error) {
      if (signal.aborted || isStreamGone(error)) throw error;
      return false;
    }
  }
}
