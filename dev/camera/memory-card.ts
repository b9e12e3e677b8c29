import type { UplinkSocket } from './protocol';

export interface Recording {
  start: Date;
  end: Date;
}

const BURST_INTERVAL_MS = 5_000;
const BURST_UPDATE_COUNT = 13;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/**
 * The card's index of recordings, which it mirrors to the relay with `recordings:update`.
 * It reads the host's clock, so it needs no restamping; firmware must restamp its index as `PassageQueue` does.
 */
export class MemoryCard {
  private finishedRecordings: Recording[] = [];
  private currentRecordingStart?: Date;
  private isReadable = true;
  /** False once the relay has everything but the growth of the current recording. */
  private needsFullUpdate = true;
  private pendingUpdateCount = 0;
  private burstTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly socket: UplinkSocket) {
    socket.on('disconnect', () => {
      this.needsFullUpdate = true;
      clearTimeout(this.burstTimer);
    });
  }

  get isSynchronized(): boolean {
    return !this.needsFullUpdate && this.pendingUpdateCount === 0;
  }

  /** An unreadable card keeps its recordings, but lists none and adds none. */
  setMode({
    isReadable,
    isRecording,
  }: {
    isReadable: boolean;
    isRecording: boolean;
  }): void {
    const shouldRecord = isReadable && isRecording;
    const wasRecording = this.currentRecordingStart !== undefined;
    if (isReadable === this.isReadable && shouldRecord === wasRecording) return;
    this.finishedRecordings = this.listRecordings();
    this.currentRecordingStart = shouldRecord ? new Date() : undefined;
    this.isReadable = isReadable;
    this.needsFullUpdate = true;
  }

  /** The current recording, if any, extends the last of `recordings`. */
  replaceRecordings(recordings: Recording[]): void {
    this.finishedRecordings = [...recordings];
    if (this.currentRecordingStart) {
      const lastRecording = this.finishedRecordings.pop();
      this.currentRecordingStart = lastRecording?.start ?? new Date();
    }
    this.needsFullUpdate = true;
  }

  /** A failed update is repeated in full after the next status report. */
  sendUpdate(): void {
    const recordings = this.isReadable ? this.listRecordings() : [];
    const segments = this.needsFullUpdate ? recordings : recordings.slice(-1);
    const now = new Date();
    const update = {
      oldestStart: (recordings[0]?.start ?? now).toISOString(),
      replaceFrom: (segments[0]?.start ?? now).toISOString(),
      segments: segments.map(({ start, end }) => ({
        start: start.toISOString(),
        end: end.toISOString(),
      })),
    };
    this.needsFullUpdate = false;
    this.pendingUpdateCount += 1;
    this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('recordings:update', update, (error, response) => {
        this.pendingUpdateCount -= 1;
        if (error || 'code' in response) this.needsFullUpdate = true;
      });
  }

  /** Updates now and every 5 s for a minute, so that a passage can be replayed as soon as it is notified. */
  sendUpdateBurst(remainingCount = BURST_UPDATE_COUNT): void {
    clearTimeout(this.burstTimer);
    if (!this.socket.connected || remainingCount === 0) return;
    this.sendUpdate();
    this.burstTimer = setTimeout(
      () => this.sendUpdateBurst(remainingCount - 1),
      BURST_INTERVAL_MS,
    );
  }

  private listRecordings(): Recording[] {
    const start = this.currentRecordingStart;
    const end = new Date();
    return start && start < end
      ? [...this.finishedRecordings, { start, end }]
      : this.finishedRecordings;
  }
}
