import { useState, useTransition } from 'react';

/** Runs a section's actions. An action resolves to the status line that reports its outcome. */
export function usePanelAction() {
  const [outcome, setOutcome] = useState('');
  const [isRunning, startTransition] = useTransition();

  function runAction(action: () => Promise<string>) {
    startTransition(async () => setOutcome(await action().catch(String)));
  }

  return { runAction, isRunning, status: isRunning ? 'Working…' : outcome };
}
