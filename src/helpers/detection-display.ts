export const LEVEL_DISPLAY = {
  low: {
    label: 'Low',
    description: 'Only large movement close to the camera.',
  },
  medium: {
    label: 'Medium',
    description: 'People, vehicles and large animals.',
  },
  high: {
    label: 'High',
    description: 'Also foxes, birds and branches in the wind.',
  },
} as const;

interface DetectionValues {
  enabled: boolean;
  level: keyof typeof LEVEL_DISPLAY;
}

interface DetectionRequest extends DetectionValues {
  pending: boolean;
  confirmedSettings: DetectionValues;
}

/** For each control whose change waits: the confirmed value, and what the change waits for. */
export interface PendingNotes {
  enabled?: string;
  level?: string;
}

export const getPendingNotes = (
  { pending, enabled, level, confirmedSettings }: DetectionRequest,
  isCameraOnline: boolean,
): PendingNotes => {
  if (!pending) return {};
  const condition = isCameraOnline
    ? 'until the camera confirms'
    : 'until the camera is back online';
  const isLevelChanged = level !== confirmedSettings.level;
  const notes: PendingNotes = {};
  if (isLevelChanged)
    notes.level = `Still on ${confirmedSettings.level} ${condition}`;
  if (enabled !== confirmedSettings.enabled) {
    notes.enabled = `Still ${confirmedSettings.enabled ? 'on' : 'off'} ${condition}`;
  } else if (!isLevelChanged) {
    // A change was reversed before its confirmation, and the camera may have applied it meanwhile.
    notes.enabled = isCameraOnline
      ? 'Waiting for the camera to confirm'
      : 'Waiting for the camera to be back online';
  }
  return notes;
};
