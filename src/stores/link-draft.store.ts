import { create } from 'zustand';

/** What was typed into Add Camera, kept after the screen is left. It holds a code, so it is never written to storage. */
export const useLinkDraftStore = create(() => ({ code: '', name: '' }));

export const clearLinkDraft = (): void =>
  useLinkDraftStore.setState(useLinkDraftStore.getInitialState());
