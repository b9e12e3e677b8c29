import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import type { Schemas } from './protocol';
import { SCENE_DIRECTORY } from './scenes';

export interface CapturedPassage {
  id: string;
  at: string;
  category: Schemas['PassageCategory'];
  sentence: string;
  /** A file name in `SCENE_DIRECTORY`; `null` uploads an empty photo. */
  photoFile: string | null;
}

const UPLOAD_TIMEOUT_MS = 30_000;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 5_000;

/** Any other response, such as a proxy's error page, leaves the passage queued. */
const finalResponseSchema = z.union([
  z.object({ status: z.literal([200, 201]), body: z.object({ id: z.uuid() }) }),
  z.object({
    status: z.literal(422),
    body: z.object({ code: z.literal('invalid_passage') }),
  }),
]);

/** Uploads passages in capture order, and retries each until the relay has it. */
export class PassageQueue {
  private readonly passages: CapturedPassage[] = [];
  /** Those stamped by a clock that the relay has yet to check. */
  private readonly provisionalPassages: CapturedPassage[] = [];
  private isPaused = true;
  private isUploading = false;

  constructor(
    private readonly uplinkUrl: string,
    private readonly cameraToken: string,
  ) {}

  get length(): number {
    return this.passages.length;
  }

  enqueue(
    passages: CapturedPassage[],
    { isTimeProvisional = false } = {},
  ): void {
    this.passages.push(...passages);
    if (isTimeProvisional) this.provisionalPassages.push(...passages);
    void this.uploadAll();
  }

  /** Adds `correctionMs` to each provisional time. A passage from before a clock reset is already correct. */
  restamp(correctionMs: number): void {
    for (const passage of this.provisionalPassages.splice(0)) {
      passage.at = new Date(
        Date.parse(passage.at) + correctionMs,
      ).toISOString();
    }
  }

  resume(): void {
    this.isPaused = false;
    void this.uploadAll();
  }

  pause(): void {
    this.isPaused = true;
  }

  private async uploadAll(): Promise<void> {
    if (this.isUploading) return;
    this.isUploading = true;
    let retryDelayMs = MIN_RETRY_DELAY_MS;
    while (!this.isPaused && this.passages[0]) {
      try {
        await this.uploadPassage(this.passages[0]);
        this.passages.shift();
        retryDelayMs = MIN_RETRY_DELAY_MS;
      } catch (error) {
        console.warn(
          `Passage upload failed; retry within ${retryDelayMs} ms: ${String(error)}`,
        );
        // Jitter keeps a fleet from retrying simultaneously.
        await sleep(retryDelayMs * (1 - Math.random() / 2));
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      }
    }
    this.isUploading = false;
  }

  private async uploadPassage({
    photoFile,
    ...metadata
  }: CapturedPassage): Promise<void> {
    const photo = photoFile
      ? await readFile(path.join(SCENE_DIRECTORY, photoFile))
      : '';
    const form = new FormData();
    form.append(
      'metadata',
      new Blob([JSON.stringify(metadata)], { type: 'application/json' }),
    );
    form.append('photo', new Blob([photo], { type: 'image/jpeg' }));
    const response = await fetch(`${this.uplinkUrl}/passages`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${this.cameraToken}` },
      body: form,
      signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
    });
    const { status } = response;
    const body: unknown = await response.json();
    if (!finalResponseSchema.safeParse({ status, body }).success) {
      throw new Error(`HTTP ${status} ${JSON.stringify(body)}`);
    }
  }
}
