import { useEffect, useEffectEvent, useState } from 'react';

const TICK_MS = 1000;

/** `remainingSeconds` is 0 while no countdown is running. */
export function useShutterTimer(onElapsed: () => void) {
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const handleElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => {
      setRemainingSeconds(remainingSeconds - 1);
      if (remainingSeconds === 1) handleElapsed();
    }, TICK_MS);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    startCountdown: (seconds: number) => setRemainingSeconds(seconds),
    cancelCountdown: () => setRemainingSeconds(0),
  };
}
