const OFFLINE_THRESHOLD_MS = 10 * 60_000;

interface OnlineState {
  online: boolean;
  stateSince: string;
  lastSeen: string;
}

/** Whether a camera last reported as online has since been silent past the threshold. */
export const hasContactExpired = (status: OnlineState, now: number): boolean =>
  status.online && now - Date.parse(status.lastSeen) > OFFLINE_THRESHOLD_MS;

export const markOffline = <Status extends OnlineState>(
  status: Status,
): Status => ({
  ...status,
  online: false,
  stateSince: new Date(
    Date.parse(status.lastSeen) + OFFLINE_THRESHOLD_MS,
  ).toISOString(),
});
