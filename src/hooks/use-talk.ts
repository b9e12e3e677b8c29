import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { runInBackground } from '@/actions/background';
import { TalkController } from '@/actions/talk';
import { subscribeToAppState } from '@/services/app-state.service';
import { getDeviceServices } from '@/services/device.service';
import type { TalkStore } from '@/stores/talk.store';

import type { LivePlayback } from './use-live-playback';
import { usePermission } from './use-permission';

export interface Talk {
  state: 'denied' | 'unavailable' | 'ready' | 'starting' | 'speaking';
  store: TalkStore;
  startTalking: () => void;
  stopTalking: () => void;
}

export const useTalk = ({
  cameraId,
  controller: live,
  session,
}: LivePlayback): Talk => {
  const controller = useMemo(
    () => new TalkController(cameraId, live),
    [cameraId, live],
  );
  const phase = useStore(controller.store, (state) => state.phase);
  const { state: permission, requestPermission } = usePermission(
    getDeviceServices().microphone,
  );

  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  useEffect(
    () =>
      subscribeToAppState((appState) => {
        if (appState !== 'active') controller.stop();
      }),
    [controller],
  );

  // The finger leaves the button to answer the prompt, so the press that asks never opens the microphone.
  const startTalking = () =>
    permission === 'granted'
      ? controller.start()
      : runInBackground(
          requestPermission().then(() => setHasRequestedPermission(true)),
        );

  const getState = (): Talk['state'] => {
    // Android also reports `denied` once an "Only this time" grant has lapsed, and then prompts again.
    if (
      permission === 'blocked' ||
      (permission === 'denied' && hasRequestedPermission)
    )
      return 'denied';
    if (!session) return 'unavailable';
    return phase === 'idle' ? 'ready' : phase;
  };

  return {
    state: getState(),
    store: controller.store,
    startTalking,
    stopTalking: controller.release,
  };
};
