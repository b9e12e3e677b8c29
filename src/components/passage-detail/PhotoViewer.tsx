import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Passage } from '@/api/types';
import type { Size } from '@/helpers/zoom';
import { usePagePosition } from '@/hooks/use-page-position';
import { usePhotoGestures } from '@/hooks/use-photo-gestures';

import { PhotoPage } from './PhotoPage';

interface PhotoViewerProps {
  /** Oldest first. */
  passages: readonly Passage[];
  current: Passage;
  onSelect: (passage: Passage) => void;
}

/** The current photo, zoomable, with the earlier one a swipe away on its left and the later one on its right. */
export const PhotoViewer = ({
  passages,
  current,
  onSelect,
}: PhotoViewerProps) => {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const pageIndex = passages.indexOf(current);
  const pagePosition = usePagePosition(current.id, pageIndex);
  const { gesture, zoom } = usePhotoGestures({
    photoId: current.id,
    viewport,
    pagePosition,
    pageIndex,
    pageCount: passages.length,
    onSwipe: (step) => onSelect(passages[pageIndex + step] ?? current),
  });
  const firstIndex = Math.max(0, pageIndex - 1);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="photo-viewer"
        collapsable={false}
        className="flex-1 overflow-hidden bg-black"
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        {passages.slice(firstIndex, pageIndex + 2).map((passage, offset) => (
          <PhotoPage
            key={passage.id}
            passage={passage}
            isCurrent={passage === current}
            viewport={viewport}
            pageIndex={firstIndex + offset}
            pagePosition={pagePosition}
            zoom={zoom}
          />
        ))}
      </View>
    </GestureDetector>
  );
};
