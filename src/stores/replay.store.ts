import { createStore, type StoreApi } from 'zustand';

import type { ReplayStream } from '@/api/types';

export type ReplayPhase =
  'idle' | 'loading' | 'playing' | 'buffering' | 'paused' | 'ended' | 'failed';

export interface ReplayState {
  phase: ReplayPhase;
  /** The wall-clock time of the picture, in epoch milliseconds. During playback it advances in whole seconds. */
  position?: number;
  stream?: ReplayStream;
  /** The stream that played to its end before `stream`. Its last frame is shown until `stream` has one. */
  previousStream?: ReplayStream;
  /** The cause of the `failed` phase; undefined when the stream itself stalled. */
  error?: unknown;
}

export type ReplayStore = StoreApi<ReplayState>;

/** Whether the owner has asked for playback, even if no frame is advancing yet. */
export const isReplayActive = (phase: ReplayPhase): boolean =>
  phase === 'loading' || phase === 'playing' || phase === 'buffering';

export const createReplayStore = (): ReplayStore =>
  createStore<ReplayState>(() => ({ phase: 'idle' }));
