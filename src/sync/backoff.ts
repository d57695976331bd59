const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads a club's reconnections after a server restart. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (0.75 + Math.random() * 0.25);
}
