import { createLiveSession, deleteLiveSession } from '@/api/live';
import type { LiveSession } from '@/api/types';
import { getNow } from '@/stores/clock.store';
import type { LivePhase } from '@/stores/live.store';
import { createLiveStore } from '@/stores/live.store';

import { runInBackground } from './background';

/** Time without a new frame after which the picture no longer counts as live. */
export const STALL_TIMEOUT_MS = 750;
/** `STALL_TIMEOUT_MS` for the new player after a pause, which has to load the stream first. */
export const RESUME_TIMEOUT_MS = 3000;
/** Time that a session gets to deliver a frame before it is replaced. */
export const FRAME_TIMEOUT_MS = 8000;
export const RECONNECT_DELAY_MS = 2000;
/** Time without a frame after which `reconnecting` changes to `failed`. */
export const RECONNECT_TIMEOUT_MS = 30_000;

const UNSTARTED_PHASES: LivePhase[] = ['idle', 'connecting'];
/** Only the owner starts the stream again. */
export const STOPPED_PHASES: LivePhase[] = ['interrupted', 'failed', 'expired'];
const FRAME_TIMERS = ['stall', 'reconnect', 'failure'] as const;

type TimerName = (typeof FRAME_TIMERS)[number] | 'expiry';

/** Holds a live session for one player: opens it, replaces it when the stream breaks, and ends it. */
export class LiveController {
  readonly store = createLiveStore();

  private readonly timers = new Map<TimerName, ReturnType<typeof setTimeout>>();
  /** Identifies the request whose response is still expected. */
  private requestId = 0;
  private resolvePause?: () => void;

  constructor(private readonly cameraId: string) {}

  start = (): void => {
    this.store.setState({ expiresAt: undefined });
    this.connect('connecting');
  };

  /** Ends the session and keeps its expiry: only `start` grants another five minutes. */
  suspend = (): void => {
    const { phase } = this.store.getState();
    if (STOPPED_PHASES.includes(phase)) return;
    this.reset(UNSTARTED_PHASES.includes(phase) ? 'idle' : 'suspended');
  };

  resume = (): void => {
    const { phase } = this.store.getState();
    if (this.hasExpired()) this.reset('expired');
    else if (phase === 'idle') this.connect('connecting');
    else if (phase === 'suspended') this.connect('reconnecting');
  };

  /** Keeps the session, and resolves once the player reports that it is paused. */
  pause(): Promise<void> {
    return new Promise((resolve) => {
      if (!this.store.getState().session) return resolve();
      this.resolvePause = resolve;
      FRAME_TIMERS.forEach((name) => clearTimeout(this.timers.get(name)));
      this.store.setState({ phase: 'paused' });
    });
  }

  unpause(): void {
    const { phase, playerIndex } = this.store.getState();
    if (phase !== 'paused') return;
    this.store.setState({ phase: 'resuming', playerIndex: playerIndex + 1 });
    this.restartFrameTimers(RESUME_TIMEOUT_MS);
  }

  handlePaused = (): void => this.resolvePause?.();

  /** Called whenever the playback position has advanced. */
  handleProgress = (): void => {
    const { phase, session } = this.store.getState();
    if (!session || phase === 'paused') return;
    if (phase !== 'playing') this.store.setState({ phase: 'playing' });
    this.restartFrameTimers(STALL_TIMEOUT_MS);
  };

  /** A pause by the system is no stall: a new session would play aloud during a call. */
  handleInterruption = (): void => this.reset('interrupted');

  handlePlayerError = (): void => {
    const { phase, session } = this.store.getState();
    if (session && phase !== 'paused') this.scheduleReconnect();
  };

  private restartFrameTimers(stallTimeoutMs: number): void {
    this.setTimer('stall', stallTimeoutMs, () =>
      this.store.setState({ phase: 'reconnecting' }),
    );
    this.setTimer('reconnect', FRAME_TIMEOUT_MS, () => void this.openSession());
    this.setTimer('failure', RECONNECT_TIMEOUT_MS, this.handleTimeout);
  }

  /** After the JavaScript thread was paused, this timer can be overdue together with the expiry, which takes precedence. */
  private handleTimeout = (): void =>
    this.reset(this.hasExpired() ? 'expired' : 'failed');

  private hasExpired(): boolean {
    return getNow() >= (this.store.getState().expiresAt ?? Infinity);
  }

  /** A failed request ends `connecting`, and is repeated while `reconnecting`. */
  private connect(phase: 'connecting' | 'reconnecting'): void {
    this.reset(phase);
    this.setTimer('failure', RECONNECT_TIMEOUT_MS, this.handleTimeout);
    void this.openSession();
  }

  private async openSession(): Promise<void> {
    this.closeSession();
    const requestId = this.requestId;
    try {
      const session = await createLiveSession(this.cameraId);
      if (requestId === this.requestId) this.adoptSession(session);
      else runInBackground(deleteLiveSession(this.cameraId, session.id));
    } catch (error) {
      if (requestId !== this.requestId) return;
      if (this.store.getState().phase === 'reconnecting')
        this.scheduleReconnect();
      else this.reset('failed', error);
    }
  }

  private adoptSession(session: LiveSession): void {
    const expiresAt =
      this.store.getState().expiresAt ?? Date.parse(session.expiresAt);
    this.store.setState({ session, expiresAt });
    this.setTimer('expiry', expiresAt - getNow(), () => this.reset('expired'));
    this.setTimer('reconnect', FRAME_TIMEOUT_MS, () => void this.openSession());
  }

  private closeSession(): void {
    this.requestId++;
    const { session } = this.store.getState();
    if (!session) return;
    this.store.setState({ session: undefined });
    runInBackground(deleteLiveSession(this.cameraId, session.id));
  }

  private scheduleReconnect(): void {
    this.closeSession();
    this.store.setState({ phase: 'reconnecting' });
    this.setTimer(
      'reconnect',
      RECONNECT_DELAY_MS,
      () => void this.openSession(),
    );
  }

  private reset(phase: LivePhase, error?: unknown): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.closeSession();
    this.store.setState({ phase, error });
    if (phase === 'failed') this.store.setState({ expiresAt: undefined });
  }

  private setTimer(
    name: TimerName,
    delayMs: number,
    callback: () => void,
  ): void {
    clearTimeout(this.timers.get(name));
    this.timers.set(name, setTimeout(callback, delayMs));
  }
}
