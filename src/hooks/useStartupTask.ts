import {useCallback, useEffect, useState} from 'react';

/** Runs `task` once. A failure reaches the error boundary; success causes no render. */
export function useBackgroundTask(task: () => Promise<unknown>): void {
  const [error, setError] = useState<Error>();
  useEffect(() => {
    task().catch(setError);
  }, [task]);

  if (error) {
    throw error;
  }
}

/** Runs `task` as `useBackgroundTask` does, and returns whether it has finished. */
export function useStartupTask(task: () => Promise<unknown>): boolean {
  const [isFinished, setIsFinished] = useState(false);
  useBackgroundTask(
    useCallback(() => task().then(() => setIsFinished(true)), [task]),
  );
  return isFinished;
}
