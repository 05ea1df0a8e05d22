import { capitalize, lowerCase } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { JobName } from '@daylit/functions/jobs';
import { callDevTools } from './callDevTools';
import { PanelSection } from './PanelSection';
import { usePanelAction } from './usePanelAction';

async function runAllJobs() {
  await callDevTools('runAllJobs');
  return 'All jobs finished.';
}

async function runOneJob(jobName: JobName) {
  await callDevTools('runJob', jobName);
  return `Finished: ${lowerCase(jobName)}.`;
}

export function JobsSection() {
  const [jobNames, setJobNames] = useState<JobName[]>([]);
  const { runAction, isRunning, status } = usePanelAction();

  useEffect(() => {
    void callDevTools('listJobNames').then(setJobNames);
  }, []);

  return (
    <PanelSection title="Jobs" icon="gears" status={status}>
      <div className="button-row">
        <button className="primary" disabled={isRunning} onClick={() => runAction(runAllJobs)}>
          Run all
        </button>
        {jobNames.map((name) => (
          <button key={name} disabled={isRunning} onClick={() => runAction(() => runOneJob(name))}>
            {capitalize(lowerCase(name))}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
