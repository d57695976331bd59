import {useEffect, useState} from 'react';

// A healthy connection sends an operation well within this time, so a warning does not flicker.
export const PENDING_DISPLAY_DELAY_MS = 2000;

/** Returns true once `flag` has been true for `delayMs`. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [delayedFlag, setDelayedFlag] = useState(false);
  useEffect(() => {
    if (!flag) {
      return;
    }
    const timer = setTimeout(() => setDelayedFlag(true), delayMs);
    return () => {
      clearTimeout(timer);
      setDelayedFlag(false);
    };
  }, [flag, delayMs]);
  return flag && delayedFlag;
}
