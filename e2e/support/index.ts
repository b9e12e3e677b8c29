export {
  getPassageRows,
  getVisibleText,
  waitForRelayResponse,
  linkCamera,
  openTab,
  submitActivationCode,
} from './app';
export { test } from './fixtures';
export {
  countDecodedImages,
  getNotifications,
  readSettledNotifications,
} from './notifications';
export type { TestCamera } from './test-camera';
export { expect } from '@playwright/test';
