import { MINUTE_MS } from '@daylit/domain/time';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { useForegroundEffect } from './useForegroundEffect';

/** The server's time, refreshed every `intervalMs`. The device clock may be set to anything. */
export function useServerTime(intervalMs = MINUTE_MS): number {
  const offsetMs = useAppSelector((state) => state.clock.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  useForegroundEffect(() => setDeviceTime(Date.now()));

  return deviceTime + offsetMs;
}
