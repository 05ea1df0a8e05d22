import { DAY_MS, MINUTE_MS } from '@daylit/domain/time';
import { format } from 'date-fns';
import { useEffect, useState } from 'react';
import { callDevTools } from './callDevTools';
import { PanelSection } from './PanelSection';
import { usePanelAction } from './usePanelAction';

const DURATIONS_BY_LABEL = {
  '30 min': 30 * MINUTE_MS,
  '1 day': DAY_MS,
  '6 days': 6 * DAY_MS,
  '30 days': 30 * DAY_MS,
  '83 days': 83 * DAY_MS,
};

interface ClockSectionProps {
  onRestartApp: () => void;
}

export function ClockSection({ onRestartApp }: ClockSectionProps) {
  const [serverTime, setServerTime] = useState<number | null>(null);
  const { runAction, isRunning, status } = usePanelAction();

  useEffect(() => {
    const refreshTime = () => void callDevTools('getTime').then(setServerTime);
    refreshTime();
    const intervalId = setInterval(refreshTime, MINUTE_MS);
    return () => clearInterval(intervalId);
  }, []);

  async function advanceClock(label: string, durationMs: number) {
    setServerTime(await callDevTools('advanceClock', durationMs));
    onRestartApp();
    return `Moved ${label} ahead. Run the jobs to catch up.`;
  }

  return (
    <PanelSection title="Server clock" icon="clock" status={status}>
      <time>{serverTime === null ? '…' : format(serverTime, 'EEE d MMM yyyy, HH:mm')}</time>
      <div className="button-row">
        {Object.entries(DURATIONS_BY_LABEL).map(([label, durationMs]) => (
          <button
            key={label}
            disabled={isRunning}
            onClick={() => runAction(() => advanceClock(label, durationMs))}
          >
            +{label}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
