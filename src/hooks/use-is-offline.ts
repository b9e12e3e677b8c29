import { selectIsOffline, useConnectionStore } from '@/stores/connection.store';

/** True when the phone has no network or the relay is unreachable. */
export const useIsOffline = (): boolean => useConnectionStore(selectIsOffline);
