const TOLERANCE_MS = 1000;

interface ClockSample {
  /** Device times. */
  sentAtMs: number;
  receivedAtMs: number;
  serverTimeMs: number;
}

/**
 * Returns server time minus device time. A sample only bounds the offset, and loosely if the request
 * was slow or the app was suspended, so the current offset moves no further than those bounds.
 */
export function estimateClockOffset(
  currentOffsetMs: number,
  {sentAtMs, receivedAtMs, serverTimeMs}: ClockSample,
): number {
  const minOffsetMs = serverTimeMs - receivedAtMs;
  const maxOffsetMs = serverTimeMs - sentAtMs;
  // If the device's clock was set back during the request, `minOffsetMs` fits the new setting.
  const offsetMs = Math.max(
    minOffsetMs,
    Math.min(currentOffsetMs, maxOffsetMs),
  );
  return Math.abs(offsetMs - currentOffsetMs) <= TOLERANCE_MS
    ? currentOffsetMs
    : offsetMs;
}
