import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import type { LiveSession } from '@/api/types';

export type LivePhase =
  | 'idle'
  | 'connecting'
  | 'playing'
  | 'paused'
  | 'resuming'
  | 'reconnecting'
  | 'suspended'
  | 'interrupted'
  | 'failed'
  | 'expired';

export interface LiveState {
  phase: LivePhase;
  session?: LiveSession;
  /** Incremented after each pause: a new player starts at the live edge on every platform, which a seek does not. */
  playerIndex: number;
  /** Epoch milliseconds on the relay's clock. Set by the first session; a reconnect does not extend it. */
  expiresAt?: number;
  /** The cause of the `failed` phase; undefined when the stream itself stalled. */
  error?: unknown;
}

export type LiveStore = StoreApi<LiveState>;

/** Each live player has a store of its own, since one screen can open while another is still closing. */
export const createLiveStore = (): LiveStore =>
  createStore<LiveState>(() => ({ phase: 'idle', playerIndex: 0 }));
