import dayjs from 'dayjs';
import { useMemo, useState } from 'react';

import { refreshCamera } from '@/actions/refresh';
import type { Passage, PassageCategory } from '@/api/types';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { PullToRefresh } from '@/components/PullToRefresh';
import { ScrollContent } from '@/components/ScrollContent';
import { CATEGORY_DISPLAY } from '@/helpers/categories';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useLoadState } from '@/hooks/use-load-state';
import { useMarkSeenOnLeave } from '@/hooks/use-mark-seen-on-leave';
import { useNow } from '@/hooks/use-now';
import type { Camera } from '@/stores/cameras.store';

import { CategoryFilter } from './CategoryFilter';
import { PassageList } from './PassageList';

const getNewestTime = ([newest]: readonly Passage[]): number =>
  newest ? Date.parse(newest.at) : 0;

interface PassageBrowserProps {
  camera: Camera;
  passages: readonly Passage[];
}

/** The category filter, and the list of the passages that match it. */
export const PassageBrowser = ({ camera, passages }: PassageBrowserProps) => {
  const { error } = useLoadState(camera.id, 'passages');
  const isOffline = useIsOffline();
  const utcOffset = dayjs(useNow()).utcOffset();
  const [category, setCategory] = useState<PassageCategory | null>(null);
  const matches = useMemo(
    () =>
      category
        ? passages.filter((passage) => passage.category === category)
        : passages,
    [passages, category],
  );

  // The newest passage's time when the owner scrolled away from the top; `null` while at the top.
  const [newestTimeAtScroll, setNewestTimeAtScroll] = useState<number | null>(
    null,
  );
  const shownUntil = newestTimeAtScroll ?? getNewestTime(passages);
  const newCount = Math.max(
    0,
    matches.findIndex(({ at }) => Date.parse(at) <= shownUntil),
  );
  const shownPassages = useMemo(
    () => matches.slice(newCount),
    [matches, newCount],
  );
  useMarkSeenOnLeave(category ? undefined : shownPassages);

  const selectCategory = (nextCategory: PassageCategory | null) => {
    if (nextCategory === category) return;
    setCategory(nextCategory);
    setNewestTimeAtScroll(null);
  };

  return (
    <>
      {error && !isOffline && (
        <Banner
          icon="cloud-alert-outline"
          title="Could not update"
          action={{ label: 'Retry', onPress: () => refreshCamera(camera.id) }}
          className="mx-4 mb-2"
        />
      )}
      <CategoryFilter
        passages={passages}
        selectedCategory={category}
        onSelect={selectCategory}
      />
      {category && matches.length === 0 ? (
        <ScrollContent refreshControl={<PullToRefresh cameraId={camera.id} />}>
          <EmptyState
            icon={CATEGORY_DISPLAY[category].icon}
            iconColor={category}
            title={
              category === 'other'
                ? 'Nothing else passed'
                : `No ${CATEGORY_DISPLAY[category].pluralLabel.toLowerCase()} passed`
            }
            message="The camera saw none in the last 14 days."
            action={{
              label: 'Show all passages',
              onPress: () => selectCategory(null),
            }}
          />
        </ScrollContent>
      ) : (
        <PassageList
          // A change of time zone moves midnight, so the days are grouped anew.
          key={`${category}/${utcOffset}`}
          camera={camera}
          passages={matches}
          newCount={newCount}
          onScrolledChange={(isScrolled) =>
            setNewestTimeAtScroll(isScrolled ? shownUntil : null)
          }
        />
      )}
    </>
  );
};
