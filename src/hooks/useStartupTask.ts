import {useEffect, useState} from 'react';

/** Runs `task` once and returns whether it has finished. A failure reaches the error boundary. */
export function useStartupTask(task: () => Promise<unknown>): boolean {
  const [outcome, setOutcome] = useState<{error?: unknown} | null>(null);
  useEffect(() => {
    task().then(
      () => setOutcome({}),
      error => setOutcome({error}),
    );
  }, [task]);

  if (outcome?.error) {
    throw outcome.error;
  }
  return outcome !== null;
}
