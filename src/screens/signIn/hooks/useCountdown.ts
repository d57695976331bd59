import {useState, useSyncExternalStore} from 'react';
import {useAdapters} from '../../../hooks/contexts';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Reads the clock instead of counting ticks, because timers pause while the mail app is in front. */
export function useCountdown(durationSeconds: number): Countdown {
  const {clock} = useAdapters();
  const [startedAtMs, setStartedAtMs] = useState(() => clock.getTimeMs());
  const remainingSeconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.max(
      0,
      durationSeconds - Math.floor((clock.getTimeMs() - startedAtMs) / 1000),
    ),
  );
  return {
    remainingSeconds,
    restartCountdown: () => setStartedAtMs(clock.getTimeMs()),
  };
}
