import { addListener, type ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '../store/hooks';

/** Calls `listener` after each matching action, such as an outbox delivery or refusal. */
export function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload) => void,
): void {
  const dispatch = useAppDispatch();
  const handlePayload = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(addListener({ actionCreator, effect: (action) => handlePayload(action.payload) })),
    [dispatch, actionCreator],
  );
}
