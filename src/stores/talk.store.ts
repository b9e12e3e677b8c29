import { createStore, type StoreApi } from 'zustand';

export interface TalkState {
  /** `starting` lasts from the press until the microphone is open. */
  phase: 'idle' | 'starting' | 'speaking';
  /** The loudness of the latest chunks from 0 to 1, oldest first. */
  levels: number[];
}

export type TalkStore = StoreApi<TalkState>;

export const createTalkStore = (): TalkStore =>
  createStore<TalkState>(() => ({ phase: 'idle', levels: [] }));
