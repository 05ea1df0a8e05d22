import type { OperationInput } from '@daylit/domain/contract/operations';
import { createAction } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { memberRemoved } from '../../store/memberRemoved';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';

const reportSubmitted = createAction<{ name: string }>('report/submitted');

/** The member disappears at once, and the report reaches the server through the outbox. */
export function useSubmitReport() {
  const dispatch = useAppDispatch();
  return (input: OperationInput<'reportMember'>) => {
    dispatch(outboxItemQueued({ type: 'reportMember', input }));
    dispatch(memberRemoved({ userId: input.userId }));
    dispatch(reportSubmitted({ name: input.name }));
  };
}

/** For a confirmation that outlives the screen on which the report was submitted. */
export function useReportConfirmation() {
  const [reportedName, setReportedName] = useState<string | null>(null);
  useActionListener(reportSubmitted, ({ name }) => setReportedName(name));
  return { reportedName, closeConfirmation: () => setReportedName(null) };
}
