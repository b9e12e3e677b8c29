export interface Listeners<Arguments extends unknown[]> {
  /** Returns the unsubscribe function. */
  subscribe(listener: (...values: Arguments) => void): () => void;
  emit(...values: Arguments): void;
}

export const createListeners = <
  Arguments extends unknown[],
>(): Listeners<Arguments> => {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...values) => listeners.forEach((listener) => listener(...values)),
  };
};
