export interface Position {
  lat: number;
  lon: number;
}

/** A solar panel faces the equator. Without a position, the northern hemisphere is assumed. */
export const getPanelDirection = (position?: Position): 'north' | 'south' =>
  position && position.lat < 0 ? 'north' : 'south';

const formatDegrees = (value: number, positive: string, negative: string) =>
  `${Math.abs(value).toFixed(4)}°\u00a0${value < 0 ? negative : positive}`;

export const formatPosition = ({ lat, lon }: Position): string =>
  `${formatDegrees(lat, 'N', 'S')}, ${formatDegrees(lon, 'E', 'W')}`;
