import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { TabScreen } from '@/components/camera/TabScreen';
import { ReplayLayout } from '@/components/replay/ReplayLayout';
import { ReplayPlaceholder } from '@/components/replay/ReplayPlaceholder';
import { DayBrowser } from '@/components/timeline/DayBrowser';
import { getReplayStart } from '@/helpers/replay-passages';
import { getDayRange } from '@/helpers/timeline';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useRecordingDays } from '@/hooks/use-recordings';
import { useReplayPlayback } from '@/hooks/use-replay-playback';
import { getPassages } from '@/stores/passages.store';

/** The last passage when it falls on `lastDay`; otherwise the start of that day. */
const getInitialPosition = (cameraId: string, lastDay: string): number => {
  const { start, end } = getDayRange(lastDay);
  const passage = getPassages(cameraId).find(({ at }) => Date.parse(at) < end);
  return passage ? Math.max(start, getReplayStart(passage)) : start;
};

const CameraReplay = ({ cameraId }: { cameraId: string }) => {
  const { at } = useLocalSearchParams<{ at?: string }>();
  const isVisible = useIsScreenVisible();
  const card = useCameraStatus(cameraId)?.card;
  const daysQuery = useRecordingDays(cameraId);
  const playback = useReplayPlayback(cameraId);
  const { controller, position, restriction } = playback;
  const days = daysQuery.data ?? [];
  const lastDay = days.at(-1);
  const isCardReadable = card !== 'missing' && card !== 'error';
  const canPlay = isCardReadable && !restriction;

  // "Watch in replay" passes `at`. It is cleared once used, so that returning to the tab plays nothing.
  useEffect(() => {
    if (!at || !isVisible) return;
    router.setParams({ at: undefined });
    const time = Date.parse(at);
    if (Number.isNaN(time)) return;
    if (canPlay) controller.playFrom(time);
    else controller.cue(time);
  }, [at, isVisible, canPlay, controller]);

  useEffect(() => {
    if (position === undefined && !at && lastDay)
      controller.cue(getInitialPosition(cameraId, lastDay));
  }, [position, at, lastDay, cameraId, controller]);

  const hasFootage = isCardReadable && daysQuery.data?.length !== 0;
  useEffect(() => {
    if (!hasFootage) controller.suspend();
  }, [hasFootage, controller]);

  if (!isCardReadable || !lastDay || position === undefined) {
    return (
      <ReplayPlaceholder
        cameraId={cameraId}
        card={card}
        restriction={restriction}
        daysQuery={daysQuery}
      />
    );
  }
  return (
    <ReplayLayout playback={playback}>
      <DayBrowser
        cameraId={cameraId}
        days={days}
        playback={playback}
        position={position}
      />
    </ReplayLayout>
  );
};

export const ReplayScreen = () => (
  <TabScreen title="Replay" scrollable={false}>
    {(camera) => <CameraReplay cameraId={camera.id} />}
  </TabScreen>
);
