import { create } from 'zustand';

import type { IconName } from '@/helpers/icons';

export interface Toast {
  message: string;
  tone?: 'success' | 'warning' | 'danger';
  /** Defaults to the icon of `tone`. */
  icon?: IconName;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

/** Replaces the visible toast, if there is one. */
export const showToast = (toast: Toast): void =>
  useToastStore.setState({ toast });

export const hideToast = (): void => useToastStore.setState({ toast: null });
