import { router } from 'expo-router';

import type { Passage } from '@/api/types';

/** Goes back, or to Home when a link opened the screen and no history exists. */
export const goBack = (): void => {
  if (router.canGoBack()) router.back();
  else router.replace('/');
};

export const openPassage = ({
  cameraId,
  id,
}: Pick<Passage, 'cameraId' | 'id'>): void =>
  router.push(`/passage/${cameraId}/${id}`);

export const openSetup = (cameraId: string): void =>
  router.navigate(`/setup/${cameraId}`);
