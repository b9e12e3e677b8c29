import NetInfo from '@react-native-community/netinfo';

import { subscribeToReachability } from '@/api/client';
import { subscribeToForeground } from '@/services/foreground.service';
import {
  closeAllSockets,
  getSocket,
  subscribeToSocketEvent,
} from '@/services/socket.service';
import { getLinkedCameraIds } from '@/stores/cameras.store';
import { useClockStore } from '@/stores/clock.store';
import { useConnectionStore } from '@/stores/connection.store';
import { getDeviceToken } from '@/stores/device-tokens.store';
import { loadStateStores } from '@/stores/load-state.store';
import { statusStore } from '@/stores/status.store';

import { runInBackground } from './background';
import { receiveDetectionEvent } from './detection';
import { receivePassageEvent, syncPassages } from './passages';
import { refreshAllCameras, refreshCamera } from './refresh';
import { refreshStatus } from './status';

export const RETRY_INTERVAL_MS = 15_000;

/** A socket error does not say why. An HTTP request tells an outage from a revoked link. */
const probeRelay = (cameraId: string) => {
  if (getDeviceToken(cameraId)) runInBackground(refreshStatus(cameraId));
};

const handleNetworkChange = (hasNetwork: boolean) => {
  if (hasNetwork === useConnectionStore.getState().hasNetwork) return;
  useConnectionStore.setState({ hasNetwork });
  if (hasNetwork) runInBackground(refreshAllCameras());
};

/** The client does not reconnect a socket that the relay closed or refused; it is then not `active`. */
const needsRetry = (cameraId: string): boolean =>
  !useConnectionStore.getState().isRelayReachable ||
  !getSocket(cameraId)?.active ||
  Object.values(loadStateStores).some(
    (store) => store.getValue(cameraId)?.error,
  );

const retryFailedCameras = () => {
  if (!useConnectionStore.getState().hasNetwork) return;
  runInBackground(
    Promise.all(getLinkedCameraIds().filter(needsRetry).map(refreshCamera)),
  );
};

/** Connects every camera and keeps the stores current. Returns the function that stops it. */
export const startConnection = (): (() => void) => {
  // The relay's own responses show whether it is reachable, so NetInfo probes no host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const retryTimer = setInterval(retryFailedCameras, RETRY_INTERVAL_MS);
  const unsubscribeFunctions = [
    subscribeToForeground(() => runInBackground(refreshAllCameras())),
    // A wrong clock may have expired passages that the relay still has.
    useClockStore.subscribe(() =>
      runInBackground(Promise.all(getLinkedCameraIds().map(syncPassages))),
    ),
    NetInfo.addEventListener(({ isConnected }) =>
      handleNetworkChange(isConnected !== false),
    ),
    subscribeToReachability((isRelayReachable) =>
      useConnectionStore.setState({ isRelayReachable }),
    ),
    subscribeToSocketEvent('connect', (cameraId) =>
      runInBackground(refreshCamera(cameraId)),
    ),
    subscribeToSocketEvent('disconnect', probeRelay),
    subscribeToSocketEvent('connect_error', probeRelay),
    subscribeToSocketEvent('status', statusStore.setValue),
    subscribeToSocketEvent('detection:requested', receiveDetectionEvent),
    subscribeToSocketEvent('detection:confirmed', receiveDetectionEvent),
    subscribeToSocketEvent('passage', (cameraId, passage) =>
      runInBackground(receivePassageEvent(cameraId, passage)),
    ),
  ];
  runInBackground(refreshAllCameras());

  return () => {
    clearInterval(retryTimer);

    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    closeAllSockets();
  };
};
