import axios, { type AxiosInstance } from 'axios';

import { waitUntil } from '../scripts/wait-until';
import type { CameraState } from './camera-state';
import type { PassageOptions } from './capture';
import type { CapturedPassage } from './passage-queue';
import type { CameraCredentials } from './protocol';
import type { CameraSnapshot } from './simulated-camera';
import type { Utterance } from './talk-recorder';
import { type Audio, decodeWav } from './wav';

const SYNCHRONIZATION_TIMEOUT_MS = 120_000;

/**
 * Drives one simulated camera through the control API. Each command resolves
 * once the relay has its effect, or at once while the camera cannot send.
 */
export class CameraController {
  readonly id: string;
  readonly activationCode: string;
  readonly cameraToken: string;
  private readonly client: AxiosInstance;

  constructor(
    private readonly simulatorUrl: string,
    credentials: CameraCredentials,
  ) {
    this.id = credentials.cameraId;
    this.activationCode = credentials.activationCode;
    this.cameraToken = credentials.cameraToken;
    this.client = axios.create({
      baseURL: `${simulatorUrl}/api/cameras/${this.id}`,
      proxy: false,
    });
  }

  async getSnapshot(): Promise<CameraSnapshot> {
    return (await this.client.get<CameraSnapshot>('')).data;
  }

  async setState(changes: Partial<CameraState>): Promise<void> {
    await this.client.patch('', changes);
    await this.waitUntilSynchronized();
  }

  emitPassage(options: PassageOptions): Promise<CapturedPassage> {
    return this.sendCommand('/passages', options);
  }

  /** Fills the card, and uploads about ten passages a day, for the `dayCount` days up to `end`. */
  uploadHistory(dayCount: number, end?: Date): Promise<CapturedPassage[]> {
    return this.sendCommand('/history', { dayCount, end });
  }

  /** Uploads passages of yesterday. A larger count repeats those of a smaller one. */
  uploadBacklog(passageCount: number): Promise<CapturedPassage[]> {
    return this.sendCommand('/backlog', { passageCount });
  }

  /** Sets the camera's clock, which its next status report corrects. */
  setClock(time: Date): Promise<void> {
    return this.sendCommand('/clock', { time });
  }

  reboot(): Promise<void> {
    return this.sendCommand('/reboot');
  }

  /** Replaces the card's content with `recordings`, oldest first, and stops recording. */
  async setRecordings(
    recordings: { start: Date | string; end: Date | string }[],
  ): Promise<void> {
    await this.client.put('/recordings', recordings);
    await this.waitUntilSynchronized();
  }

  async readUtterance({ fileName }: Utterance): Promise<Audio> {
    const { data } = await this.client.get<Buffer>(
      `${this.simulatorUrl}/talk/${fileName}`,
      { responseType: 'arraybuffer' },
    );
    return decodeWav(data);
  }

  waitUntilSynchronized(): Promise<void> {
    return waitUntil(
      `camera ${this.id} to synchronize with the relay`,
      async () => (await this.getSnapshot()).isSynchronized,
      SYNCHRONIZATION_TIMEOUT_MS,
    );
  }

  private async sendCommand<Result>(
    path: string,
    body?: object,
  ): Promise<Result> {
    const { data } = await this.client.post<Result>(path, body);
    await this.waitUntilSynchronized();
    return data;
  }
}
