import { hasErrorCode } from '@/api/errors';
import { createReplayStream } from '@/api/replay';
import type { ReplayStream } from '@/api/types';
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

  private bufferingTimer?: ReturnType<typeof setTimeout>;
  private streamTimer?: ReturnType<typeof setTimeout>;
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
    this.requestStream(position);
  };

  /** Stops, and moves the position without fetching anything. */
  cue = (position: number): void => this.closeStream('paused', position);

  play = (): void => {
    const { phase, position, stream } = this.store.getState();
    if (position === undefined || isReplayActive(phase)) return;
    if (!stream || Date.now() - this.pausedAt > MAX_PAUSE_MS)
      return this.playFrom(position);
    this.store.setState({ phase: 'playing' });
    this.restartBufferingTimer();
    this.restartStreamTimer();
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
    this.restartBufferingTimer();
    this.restartStreamTimer();
    const position =
      Date.parse(stream.start) + Math.floor(offsetSeconds) * 1000;
    if (phase !== 'playing' || position !== previousPosition)
      this.store.setState({ phase: 'playing', position });
  };

  /** Continues across the stream's hour limit, a gap and midnight. The change of stream counts as buffering only when it is slow. */
  handleEnd = (): void => {
    const { phase, stream } = this.store.getState();
    if (!stream) return;
    const position = Date.parse(stream.end);
    if (!isReplayActive(phase)) return this.cue(position);
    this.closeStream(phase, position, stream);
    this.restartBufferingTimer();
    this.requestStream(position);
  };

  handlePlayerError = (): void => {
    const { phase, position, stream } = this.store.getState();
    if (!stream || position === undefined) return;
    if (phase === 'paused') this.cue(position);
    else if (this.hasStreamPlayed) this.playFrom(position);
    else this.closeStream('failed', position);
  };

  private requestStream(position: number): void {
    const requestId = this.requestId;
    this.lastRequest = this.lastRequest.then(() =>
      this.openStream(position, requestId),
    );
  }

  private async openStream(position: number, requestId: number): Promise<void> {
    if (requestId !== this.requestId) return;
    try {
      const stream = await createReplayStream(this.cameraId, position);
      if (requestId !== this.requestId) return;
      this.store.setState({ stream, position: Date.parse(stream.start) });
      this.restartStreamTimer();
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

  private closeStream(
    phase: ReplayPhase,
    position: number | undefined,
    previousStream?: ReplayStream,
  ): void {
    this.clearTimers();
    this.requestId += 1;
    this.hasStreamPlayed = false;
    this.store.setState({
      phase,
      position,
      stream: undefined,
      previousStream,
      error: undefined,
    });
  }

  private restartBufferingTimer(): void {
    clearTimeout(this.bufferingTimer);
    this.bufferingTimer = setTimeout(() => {
      if (this.store.getState().phase === 'playing')
        this.store.setState({ phase: 'buffering' });
    }, BUFFERING_DELAY_MS);
  }

  private restartStreamTimer(): void {
    clearTimeout(this.streamTimer);
    this.streamTimer = setTimeout(this.handlePlayerError, STREAM_TIMEOUT_MS);
  }

  private clearTimers(): void {
    clearTimeout(this.bufferingTimer);
    clearTimeout(this.streamTimer);
  }
}
