import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import {
  type RequestOutcome,
  subscribeToRequestOutcome,
  subscribeToRevocation,
} from '@/api/client';
import { subscribeToForeground } from '@/services/app-state.service';
import {
  closeAllSockets,
  getSocket,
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
import { handleRevocation } from './removal';
import { RETRY_INTERVAL_MS, retryFailures } from './retry';
import {
  markStatusUnconfirmed,
  receiveStatusEvent,
  refreshStatus,
} from './status';
import { sendPendingUnlinks } from './unlink';

/** Runs whenever the app may have missed events. */
const resumeCameras = () => {
  getLinkedCameraIds().forEach(markStatusUnconfirmed);
  runInBackground(reloadMissingTokens().then(refreshAllCameras));
  runInBackground(sendPendingUnlinks());
};

/** iOS reports no network change to a suspended app, so the relay's responses replace an earlier "no network". */
const handleForeground = () => {
  if (!useConnectionStore.getState().hasNetwork)
    useConnectionStore.setState({ hasNetwork: true, isRelayReachable: false });
  resumeCameras();
};

/** A socket error does not say why. An HTTP request tells an outage from a revoked link. */
const handleSocketLoss = (cameraId: string) => {
  if (!getDeviceToken(cameraId)) return;
  markStatusUnconfirmed(cameraId);
  runInBackground(refreshStatus(cameraId));
};

const handleNetworkChange = ({
  isConnected,
  type: networkType,
}: NetInfoState) => {
  const previous = useConnectionStore.getState();
  const hasNetwork = isConnected !== false;
  const hasSwitched =
    previous.networkType !== undefined && networkType !== previous.networkType;
  if (hasNetwork && (hasSwitched || !previous.hasNetwork)) {
    // A socket of the previous network still reads as connected until its heartbeat times out.
    closeAllSockets();
    resumeCameras();
  }
  useConnectionStore.setState({ hasNetwork, networkType });
};

/** A weak network drops packets instead of refusing them, so a timeout with no socket connected is an outage. */
const handleRequestOutcome = (outcome: RequestOutcome) => {
  const isSlow =
    outcome === 'timeout' &&
    getLinkedCameraIds().some((id) => getSocket(id)?.connected);
  if (!isSlow)
    useConnectionStore.setState({ isRelayReachable: outcome === 'answered' });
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
    NetInfo.addEventListener(handleNetworkChange),
    useClockStore.subscribe(handleClockChange),
    subscribeToForeground(handleForeground),
    subscribeToRevocation((cameraId) =>
      runInBackground(handleRevocation(cameraId)),
    ),
    subscribeToRequestOutcome(handleRequestOutcome),
    subscribeToSocketEvent('connect', (cameraId) =>
      runInBackground(refreshCameraData(cameraId)),
    ),
    subscribeToSocketEvent('disconnect', handleSocketLoss),
    subscribeToSocketEvent('connect_error', handleSocketLoss),
    subscribeToSocketEvent('status', receiveStatusEvent),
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
