import { hasErrorCode } from '@/api/errors';
import { createReplayStream } from '@/api/replay';
import {
  createReplayStore,
  isReplayActive,
  type ReplayPhase,
} from '@/stores/replay.store';

import { reportUnexpectedError } from './background';

/** Time without a new frame after which the picture counts as buffering. */
export const BUFFERING_DELAY_MS = 1500;
/** Time without a new frame after which a stream counts as broken. */
export const STREAM_TIMEOUT_MS = 15_000;
/** The relay ends a stream after 5 idle minutes. */
export const MAX_PAUSE_MS = 4 * 60_000;

/** Plays a camera's card from a given time on, one stream after another. It fetches nothing until asked. */
export class ReplayController {
  readonly store = createReplayStore();

  private timers: ReturnType<typeof setTimeout>[] = [];
  /** Identifies the request whose response is still expected. */
  private requestId = 0;
  /** Requests go one at a time: the relay ends the previous stream in the order in which they reach it. */
  private lastRequest = Promise.resolve();
  /** A stream that breaks is replaced only if it has played, so a broken recording is not requested in a loop. */
  private hasStreamPlayed = false;
  private pausedAt = 0;

  constructor(private readonly cameraId: string) {}

  /** A time in a gap plays the next recording. */
  playFrom = (position: number): void => {
    this.closeStream('loading', position);
    const requestId = this.requestId;
    this.lastRequest = this.lastRequest.then(() =>
      this.openStream(position, requestId),
    );
  };

  /** Stops, and moves the position without fetching anything. */
  cue = (position: number): void => this.closeStream('paused', position);

  play = (): void => {
    const { phase, position, stream } = this.store.getState();
    if (position === undefined || isReplayActive(phase)) return;
    if (!stream || Date.now() - this.pausedAt > MAX_PAUSE_MS)
      return this.playFrom(position);
    this.store.setState({ phase: 'playing' });
    this.watchProgress();
  };

  pause = (): void => {
    const { phase, stream } = this.store.getState();
    if (!isReplayActive(phase)) return;
    if (!stream) return this.suspend();
    this.clearTimers();
    this.pausedAt = Date.now();
    this.store.setState({ phase: 'paused' });
  };

  /** Drops the stream and keeps the position. Only the owner starts playback again. */
  suspend = (): void => {
    const { phase, position } = this.store.getState();
    if (phase !== 'idle') this.closeStream('paused', position);
  };

  /** `offsetSeconds` counts from the start of the stream. */
  handleProgress = (offsetSeconds: number): void => {
    const { phase, position: previousPosition, stream } = this.store.getState();
    if (!stream || !isReplayActive(phase)) return;
    this.hasStreamPlayed = true;
    this.watchProgress();
    const position =
      Date.parse(stream.start) + Math.floor(offsetSeconds) * 1000;
    if (phase !== 'playing' || position !== previousPosition)
      this.store.setState({ phase: 'playing', position });
  };

  /** Carries on across the stream's hour limit, a gap and midnight. */
  handleEnd = (): void => {
    const { phase, stream } = this.store.getState();
    if (!stream) return;
    if (isReplayActive(phase)) this.playFrom(Date.parse(stream.end));
    else this.cue(Date.parse(stream.end));
  };

  handlePlayerError = (): void => {
    const { phase, position, stream } = this.store.getState();
    if (!stream || position === undefined) return;
    if (phase === 'paused') this.cue(position);
    else if (this.hasStreamPlayed) this.playFrom(position);
    else this.closeStream('failed', position);
  };

  private async openStream(position: number, requestId: number): Promise<void> {
    if (requestId !== this.requestId) return;
    try {
      const stream = await createReplayStream(this.cameraId, position);
      if (requestId !== this.requestId) return;
      this.store.setState({ stream, position: Date.parse(stream.start) });
      this.watchProgress();
    } catch (error) {
      reportUnexpectedError(error);
      if (requestId !== this.requestId) return;
      this.store.setState(
        hasErrorCode(error, 'no_recording')
          ? { phase: 'ended' }
          : { phase: 'failed', error },
      );
    }
  }

  private closeStream(phase: ReplayPhase, position: number | undefined): void {
    this.clearTimers();
    this.requestId += 1;
    this.hasStreamPlayed = false;
    this.store.setState({
      phase,
      position,
      stream: undefined,
      error: undefined,
    });
  }

  private watchProgress(): void {
    this.clearTimers();
    this.timers = [
      setTimeout(() => {
        if (this.store.getState().phase === 'playing')
          this.store.setState({ phase: 'buffering' });
      }, BUFFERING_DELAY_MS),
      setTimeout(this.handlePlayerError, STREAM_TIMEOUT_MS),
    ];
  }

  private clearTimers(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
  }
}
