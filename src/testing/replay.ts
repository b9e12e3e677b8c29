import { CAMERA_ID } from './builders';
import { buildErrorReply, type MockRelay } from './relay';

export const REPLAY_ROUTE = `POST /cameras/${CAMERA_ID}/replay`;

const MAX_STREAM_DURATION_MS = 3_600_000;

/** Answers replay requests by the relay's rules, for a card that holds `recordings` as `[start, end]`. */
export const serveReplay = (
  relay: MockRelay,
  recordings: [string, string][],
): void =>
  relay.on(REPLAY_ROUTE, ({ data }) => {
    const at = Date.parse((data as { at: string }).at);
    const recording = recordings.find(([, end]) => Date.parse(end) > at);
    if (!recording) return buildErrorReply(404, 'no_recording');
    const start = Math.max(at, Date.parse(recording[0]));
    const end = Math.min(
      start + MAX_STREAM_DURATION_MS,
      Date.parse(recording[1]),
    );
    return {
      data: {
        streamUrl: `/cameras/${CAMERA_ID}/replay/stream-${relay.requests.length}/index.m3u8`,
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
      },
    };
  });
