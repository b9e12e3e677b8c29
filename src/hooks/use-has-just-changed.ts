import { useEffect, useState } from 'react';

/** True for `durationMs` after each change of `value`. */
export const useHasJustChanged = <Value>(
  value: Value,
  durationMs: number,
): boolean => {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);
  return value !== settledValue;
};
