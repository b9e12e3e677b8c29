import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { markPassageSeen } from '@/actions/seen-passages';
import type { Passage } from '@/api/types';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PlayerLayout } from '@/components/player/PlayerLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusBadge } from '@/components/StatusBadge';
import { formatDayAndTime } from '@/helpers/time';
import { useFullScreen } from '@/hooks/use-full-screen';
import { useNow } from '@/hooks/use-now';
import { useIsLargeText, useIsShortWindow } from '@/hooks/use-screen-space';
import type { Camera } from '@/stores/cameras.store';

import { NeighbourStrip } from './NeighbourStrip';
import { PassageActions } from './PassageActions';
import { PassageSummary } from './PassageSummary';
import { PhotoLoadBadge } from './PhotoLoadBadge';
import { PhotoViewer } from './PhotoViewer';
import { ShareButton } from './ShareButton';

interface PassageViewProps {
  camera: Camera;
  passage: Passage;
  /** Newest first; holds `passage`. */
  passages: readonly Passage[];
}

const showPassage = ({ id }: Passage) => router.setParams({ passageId: id });

export const PassageView = ({
  camera,
  passage,
  passages,
}: PassageViewProps) => {
  const { isFullScreen, enterFullScreen, exitFullScreen } = useFullScreen();
  const now = useNow();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const areActionsFirst = isShortWindow || isLargeText;
  const oldestFirst = useMemo(() => [...passages].reverse(), [passages]);
  const index = oldestFirst.indexOf(passage);

  useEffect(() => markPassageSeen(passage), [passage]);

  const renderStepButton = (
    icon: 'chevron-left' | 'chevron-right',
    label: string,
    target?: Passage,
  ) => (
    <IconButton
      icon={icon}
      label={label}
      size="large"
      disabled={!target}
      onPress={() => showPassage(target ?? passage)}
    />
  );

  return (
    <PlayerLayout
      isFullScreen={isFullScreen}
      header={
        <>
          <OfflineBanner cameraId={camera.id} />
          <Header
            title={camera.name}
            trailing={
              <ShareButton passage={passage} cameraName={camera.name} />
            }
          />
        </>
      }
      picture={
        <>
          <PhotoViewer
            passages={oldestFirst}
            current={passage}
            onSelect={showPassage}
          />
          <PhotoLoadBadge passage={passage} />
          {isFullScreen ? (
            <StatusBadge
              label={formatDayAndTime(passage.at, now)}
              dotColor={passage.category}
              className="absolute left-3 top-3"
            />
          ) : (
            <IconButton
              icon="fullscreen"
              label="Full screen"
              variant="overlay"
              onPress={enterFullScreen}
              className="absolute bottom-2 right-2"
            />
          )}
        </>
      }
      leftRail={
        <IconButton
          icon="fullscreen-exit"
          label="Exit full screen"
          size="large"
          onPress={exitFullScreen}
        />
      }
      rightRail={
        <>
          {renderStepButton(
            'chevron-left',
            'Previous passage',
            oldestFirst[index - 1],
          )}
          {renderStepButton(
            'chevron-right',
            'Next passage',
            oldestFirst[index + 1],
          )}
        </>
      }
    >
      <ScrollContent spacingClassName="gap-5 pb-3 pt-5">
        <View className="grow">
          <PassageSummary passage={passage} />
        </View>
        {areActionsFirst && <PassageActions passage={passage} />}
        <NeighbourStrip
          passages={oldestFirst}
          current={passage}
          onSelect={showPassage}
        />
        {!areActionsFirst && <PassageActions passage={passage} />}
      </ScrollContent>
    </PlayerLayout>
  );
};
