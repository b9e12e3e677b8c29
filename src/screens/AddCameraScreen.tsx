import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

import { AddCameraForm } from '@/components/add-camera/AddCameraForm';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { MAX_CAMERA_COUNT } from '@/helpers/link-form';
import { openSetup } from '@/hooks/navigation';
import {
  type Camera,
  getCameras,
  getLinkedCameraIds,
} from '@/stores/cameras.store';
import { setupStore } from '@/stores/setup.store';

const COMMON_NAMES = [
  'Paddock',
  'Shelter',
  'Gate',
  'Meadow',
  'Stable',
  'Track',
  'Trough',
  'Yard',
];
const SUGGESTION_COUNT = 4;

const getNameSuggestions = (): string[] =>
  COMMON_NAMES.filter(
    (name) => !getCameras().some((camera) => camera.name === name),
  ).slice(0, SUGGESTION_COUNT);

export const AddCameraScreen = () => {
  const navigation = useNavigation();
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  // Both are read once, so that the form does not change as the new camera is stored.
  const [isAtLimit] = useState(
    () => getLinkedCameraIds().length >= MAX_CAMERA_COUNT,
  );
  const [nameSuggestions] = useState(getNameSuggestions);

  const openCamera = ({ id }: Camera) => {
    // The owner may have gone back during a slow request.
    if (!navigation.isFocused()) return;
    router.dismissAll();
    router.replace('/');
    if (setupStore.getValue(id)) openSetup(id);
  };

  if (!isAtLimit)
    return (
      <AddCameraForm
        initialName={name}
        nameSuggestions={nameSuggestions}
        onLinked={openCamera}
      />
    );
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="cctv"
        title={`This phone already has ${MAX_CAMERA_COUNT} cameras`}
        message="Remove one in its Settings tab to add another."
      />
    </Screen>
  );
};
