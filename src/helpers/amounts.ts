export const MEGABYTES_PER_GIGABYTE = 1024;

/** "640 MB", or "1.2 GB" from 1024 MB. */
export const formatMegabytes = (megabytes: number): string => {
  const roundedMegabytes = Math.round(megabytes);
  if (roundedMegabytes < MEGABYTES_PER_GIGABYTE)
    return `${roundedMegabytes} MB`;
  return `${Number((megabytes / MEGABYTES_PER_GIGABYTE).toFixed(1))} GB`;
};

export const formatDataEstimate = (megabytes: number): string =>
  `≈ ${formatMegabytes(megabytes)}`;

/** "1 passage" or "26 passages". `noun` must form its plural with "s". */
export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const clampFraction = (fraction: number): number =>
  Math.min(1, Math.max(0, fraction));
