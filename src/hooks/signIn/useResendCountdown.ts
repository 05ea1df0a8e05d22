import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** Counts against a deadline, because timers pause while the member reads their inbox. */
export function useResendCountdown(initialDurationMs: number) {
  const [endsAt, setEndsAt] = useState(() => Date.now() + initialDurationMs);
  const [remainingMs, setRemainingMs] = useState(initialDurationMs);

  useEffect(() => {
    const timer = setInterval(() => setRemainingMs(Math.max(0, endsAt - Date.now())), TICK_MS);
    return () => clearInterval(timer);
  }, [endsAt]);

  function restartCountdown(durationMs: number) {
    setEndsAt(Date.now() + durationMs);
    setRemainingMs(durationMs);
  }

  return { remainingMs, restartCountdown };
}
