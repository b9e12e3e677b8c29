import { create } from 'zustand';

interface ConnectionStore {
  hasNetwork: boolean;
  isRelayReachable: boolean;
}

export const useConnectionStore = create<ConnectionStore>(() => ({
  hasNetwork: true,
  isRelayReachable: true,
}));

export const selectIsOffline = ({
  hasNetwork,
  isRelayReachable,
}: ConnectionStore): boolean => !hasNetwork || !isRelayReachable;

export const getIsOffline = (): boolean =>
  selectIsOffline(useConnectionStore.getState());
