import { router } from 'expo-router';

/** Goes back, or to Home when a link opened the screen and no history exists. */
export const goBack = (): void => {
  if (router.canGoBack()) router.back();
  else router.replace('/');
};
