export {
  countDecodedImages,
  getPassageRows,
  getVisibleText,
  linkCamera,
  openTab,
  submitActivationCode,
  waitForRelayResponse,
} from './app';
export { CONNECTION_ERROR, ENDED_LIVE_STREAM_ERROR } from './console-monitor';
export { test } from './fixtures';
export { closeLiveView, getLiveBadge, openLiveView } from './live';
export {
  getNotifications,
  readSettledNotifications,
  turnNotificationsOff,
} from './notifications';
export type { TestCamera } from './test-camera';
export { expect } from '@playwright/test';
