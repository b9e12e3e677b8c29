import { useEffect, useMemo } from 'react';

import { containsTime, getCalendarDay, getDayRange } from '@/helpers/timeline';
import { usePassages } from '@/hooks/use-passages';
import { useDaySegments } from '@/hooks/use-recordings';
import type { ReplayPlayback } from '@/hooks/use-replay-playback';

import { DayPicker } from './DayPicker';
import { PassageStepper } from './PassageStepper';
import { Timeline } from './Timeline';
import { TimelinePlaceholder } from './TimelinePlaceholder';

interface DayBrowserProps {
  cameraId: string;
  days: string[];
  playback: ReplayPlayback;
  position: number;
}

/** Everything under the player. The selected day is the playhead's, so it follows playback across midnight. */
export const DayBrowser = ({
  cameraId,
  days,
  playback: { controller, phase, stream, restriction },
  position,
}: DayBrowserProps) => {
  const day = getCalendarDay(position);
  const { data: segments, error, retry } = useDaySegments(cameraId, day);
  // Without these, "Previous passage" could ask for a gap, which plays this day again.
  const previousDay = days.findLast((cardDay) => cardDay < day) ?? day;
  const { data: previousSegments } = useDaySegments(cameraId, previousDay);
  const passages = usePassages(cameraId);
  const isRestricted = restriction !== undefined;

  const recordedPassages = useMemo(() => {
    const knownSegments = { [previousDay]: previousSegments, [day]: segments };
    const ranges = days.flatMap(
      (cardDay) => knownSegments[cardDay] ?? [getDayRange(cardDay)],
    );
    return passages.filter(({ at }) => {
      const time = Date.parse(at);
      return ranges.some((range) => containsTime(range, time));
    });
  }, [passages, days, day, segments, previousDay, previousSegments]);

  // A day opens at midnight, and moves on to its first recording once that is known.
  const isCued = phase === 'paused' && !stream;
  const firstStart = segments?.[0]?.start;
  useEffect(() => {
    if (isCued && firstStart !== undefined && position < firstStart)
      controller.cue(firstStart);
  }, [controller, isCued, position, firstStart]);

  const openDay = (nextDay: string) => {
    if (nextDay !== day) controller.cue(getDayRange(nextDay).start);
  };
  const playFrom = (time: number) => {
    if (!isRestricted) controller.playFrom(time);
  };

  return (
    <>
      <DayPicker days={days} selectedDay={day} onSelect={openDay} />
      {segments && (
        <Timeline
          day={day}
          segments={segments}
          passages={passages}
          position={position}
          disabled={isRestricted}
          onSelect={playFrom}
        />
      )}
      {!segments && <TimelinePlaceholder error={error} onRetry={retry} />}
      <PassageStepper
        passages={recordedPassages}
        position={position}
        disabled={isRestricted}
        onSelect={playFrom}
      />
    </>
  );
};
