/** Runs `action` once and shares its promise. After a failure, the next call runs it again. */
export function runUntilFirstSuccess(
  action: () => Promise<void>,
): () => Promise<void> {
  let promise: Promise<void> | null = null;
  return () => {
    promise ??= action().catch(error => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
