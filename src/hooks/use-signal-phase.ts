import { useEffect } from 'react';

import { resetProbeTime, startSignalProbe } from '@/actions/signal-probe';
import type { SignalQuality } from '@/api/types';
import { getSignalPhase, type SignalPhase } from '@/helpers/setup-phases';
import { probeTimeStore } from '@/stores/setup.store';
import { statusStore } from '@/stores/status.store';

import { useIsOffline } from './use-is-offline';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useSetupTime } from './use-setup-time';

/** Probes the camera while the screen is visible and the phone online. Only that time counts towards the timeout. */
export const useSignalPhase = (
  cameraId: string,
): SignalPhase<SignalQuality> => {
  const isPhoneOffline = useIsOffline();
  const shouldProbe = useIsScreenVisible() && !isPhoneOffline;

  useEffect(
    () => (shouldProbe ? startSignalProbe(cameraId) : undefined),
    [cameraId, shouldProbe],
  );

  useEffect(() => () => resetProbeTime(cameraId), [cameraId]);

  return getSignalPhase({
    report: statusStore.useValue(cameraId),
    probeTime: probeTimeStore.useValue(cameraId),
    isPhoneOffline,
    ...useSetupTime(),
  });
};
