const TOLERANCE_MS = 1000;

export interface ClockSample {
  /** Device times. */
  sentAtMs: number;
  receivedAtMs: number;
  serverTimeMs: number;
}

/**
 * Returns server time minus device time. The current offset is kept while it is consistent with
 * the sample, so that network latency does not make the corrected clock jump.
 */
export function estimateClockOffset(
  currentOffsetMs: number,
  {sentAtMs, receivedAtMs, serverTimeMs}: ClockSample,
): number {
  const measuredOffsetMs = Math.round(
    serverTimeMs - (sentAtMs + receivedAtMs) / 2,
  );
  const uncertaintyMs = (receivedAtMs - sentAtMs) / 2 + TOLERANCE_MS;
  return Math.abs(measuredOffsetMs - currentOffsetMs) <= uncertaintyMs
    ? currentOffsetMs
    : measuredOffsetMs;
}
