import type { LiveSession } from '@/api/types';

import { CAMERA_ID } from './builders';
import type { MockRelay } from './relay';

export const LIVE_ROUTE = `POST /cameras/${CAMERA_ID}/live`;
export const SESSION_DURATION_MS = 300_000;

export const getDeleteRoute = (sessionId: string): string =>
  `DELETE /cameras/${CAMERA_ID}/live/${sessionId}`;

export const buildLiveSession = (id: string): LiveSession => ({
  id,
  cameraId: CAMERA_ID,
  streamUrl: `/cameras/${CAMERA_ID}/live/${id}/index.m3u8`,
  talkUrl: `/cameras/${CAMERA_ID}/socket.io`,
  expiresAt: new Date(Date.now() + SESSION_DURATION_MS).toISOString(),
  state: 'playing',
});

/** Grants every live request, with the IDs `session-1`, `session-2` and so on. */
export const grantLiveSessions = (relay: MockRelay): void => {
  let sessionCount = 0;
  relay.on(LIVE_ROUTE, () => {
    const session = buildLiveSession(`session-${++sessionCount}`);
    relay.on(getDeleteRoute(session.id), { status: 204 });
    return { data: session };
  });
};
