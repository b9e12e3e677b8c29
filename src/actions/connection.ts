import NetInfo from '@react-native-community/netinfo';

import { subscribeToReachability } from '@/api/client';
import { subscribeToForeground } from '@/services/foreground.service';
import {
  closeAllSockets,
  subscribeToSocketEvent,
} from '@/services/socket.service';
import { getLinkedCameraIds } from '@/stores/cameras.store';
import { useClockStore } from '@/stores/clock.store';
import { useConnectionStore } from '@/stores/connection.store';
import { getDeviceToken } from '@/stores/device-tokens.store';

import { runInBackground } from './background';
import { reloadMissingTokens } from './cameras';
import { receiveDetectionEvent } from './detection';
import { receivePassageEvent, syncPassages } from './passages';
import { refreshAllCameras, refreshCameraData } from './refresh';
import { RETRY_INTERVAL_MS, retryFailures } from './retry';
import { markStatusUnconfirmed, refreshStatus, storeStatus } from './status';

/** For each moment at which the app may have missed events. */
const resumeCameras = () => {
  getLinkedCameraIds().forEach(markStatusUnconfirmed);
  runInBackground(reloadMissingTokens().then(refreshAllCameras));
};

/** A socket error does not say why. An HTTP request tells an outage from a revoked link. */
const handleSocketLoss = (cameraId: string) => {
  if (!getDeviceToken(cameraId)) return;
  markStatusUnconfirmed(cameraId);
  runInBackground(refreshStatus(cameraId));
};

const handleNetworkChange = (hasNetwork: boolean) => {
  if (hasNetwork === useConnectionStore.getState().hasNetwork) return;
  if (hasNetwork) resumeCameras();
  useConnectionStore.setState({ hasNetwork });
};

/** A wrong clock may have expired passages that the relay still has. */
const handleClockChange = () =>
  runInBackground(Promise.all(getLinkedCameraIds().map(syncPassages)));

/** Connects every camera and keeps the stores current. Returns the function that stops it. */
export const startConnection = (): (() => void) => {
  // The relay's own responses show whether it is reachable, so NetInfo probes no host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const retryTimer = setInterval(
    () => runInBackground(retryFailures()),
    RETRY_INTERVAL_MS,
  );
  const unsubscribeFunctions = [
    NetInfo.addEventListener(({ isConnected }) =>
      handleNetworkChange(isConnected !== false),
    ),
    useClockStore.subscribe(handleClockChange),
    subscribeToForeground(resumeCameras),
    subscribeToReachability((isRelayReachable) =>
      useConnectionStore.setState({ isRelayReachable }),
    ),
    subscribeToSocketEvent('connect', (cameraId) =>
      runInBackground(refreshCameraData(cameraId)),
    ),
    subscribeToSocketEvent('disconnect', handleSocketLoss),
    subscribeToSocketEvent('connect_error', handleSocketLoss),
    subscribeToSocketEvent('status', storeStatus),
    subscribeToSocketEvent('detection:requested', receiveDetectionEvent),
    subscribeToSocketEvent('detection:confirmed', receiveDetectionEvent),
    subscribeToSocketEvent('passage', (cameraId, passage) =>
      runInBackground(receivePassageEvent(cameraId, passage)),
    ),
  ];
  resumeCameras();

  return () => {
    clearInterval(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    closeAllSockets();
  };
};
