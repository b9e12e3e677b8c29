import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { selectCamera } from '@/actions/cameras';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useCameras } from '@/hooks/use-cameras';
import { useOnlineDisplay } from '@/hooks/use-online-display';
import type { Camera } from '@/stores/cameras.store';

/** Leaves part of the previous chip visible, as a sign that the row scrolls. */
const SCROLL_MARGIN = 32;

const CameraChip = ({
  camera,
  selected,
}: {
  camera: Camera;
  selected: boolean;
}) => {
  const { label, dotColor } = useOnlineDisplay(camera);
  return (
    <Chip
      label={camera.name}
      aria-label={`${camera.name}, ${label}`}
      dotColor={dotColor}
      selected={selected}
      onPress={() => selectCamera(camera.id)}
      className="max-w-48"
    />
  );
};

interface CameraSwitcherProps {
  selectedCameraId: string;
}

export const CameraSwitcher = ({ selectedCameraId }: CameraSwitcherProps) => {
  const cameras = useCameras();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[selectedCameraId] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  return (
    <View className="flex-row items-center gap-2 pb-3 pr-4 pt-2">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 pl-4"
      >
        <View
          role="radiogroup"
          aria-label="Cameras"
          className="flex-row gap-1.5"
        >
          {cameras.map((camera) => (
            <View
              key={camera.id}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets((offsets) => ({
                  ...offsets,
                  [camera.id]: layout.x,
                }))
              }
            >
              <CameraChip
                camera={camera}
                selected={camera.id === selectedCameraId}
              />
            </View>
          ))}
        </View>
        <Chip
          label="Add"
          aria-label="Add a camera"
          icon="plus"
          onPress={() => router.push('/add-camera')}
        />
      </ScrollView>
      <IconButton
        icon="cog-outline"
        label="App Settings"
        onPress={() => router.push('/app-settings')}
      />
    </View>
  );
};
