import { create } from 'zustand';

interface ConnectionStore {
  hasNetwork: boolean;
  /** Wi-Fi, cellular and so on. `undefined` until the platform reports it. */
  networkType: string | undefined;
  isRelayReachable: boolean;
}

export const useConnectionStore = create<ConnectionStore>(() => ({
  hasNetwork: true,
  networkType: undefined,
  isRelayReachable: true,
}));

export const selectIsOffline = ({
  hasNetwork,
  isRelayReachable,
}: ConnectionStore): boolean => !hasNetwork || !isRelayReachable;

export const getIsOffline = (): boolean =>
  selectIsOffline(useConnectionStore.getState());
