import { isTransientRefusal, toRefusalData } from '@daylit/domain/contract/callableErrors';
import { retry } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { LocalImage } from '../../services/ports';
import { callOperation } from '../../store/callOperation';
import { useAppDispatch } from '../../store/hooks';
import { createId } from '../../utils/createId';
import type { OperationOutcome } from '../useOperation';

/** The ticket dates the photo, so it is retried only briefly and never requested later. */
const TICKET_RETRY_OPTIONS = {
  retries: 2,
  delay: 500,
  shouldRetry: (error: unknown) => isTransientRefusal(toRefusalData(error)),
};

export interface Shot {
  image: LocalImage;
  /** Requested at the shutter press, and awaited only by the save. */
  ticket: Promise<OperationOutcome<{ ticketId: string }>>;
}

/** The unsaved shot. Its temporary file is deleted when it is discarded or the caller unmounts. */
export function useShot() {
  const dispatch = useAppDispatch();
  const [shot, setShot] = useState<Shot | null>(null);
  useEffect(() => () => void shot?.image.release(), [shot]);

  async function requestTicket(): Shot['ticket'] {
    const request = callOperation('issueCaptureTicket', {}, createId());
    try {
      return { ok: true, result: await retry(() => dispatch(request), TICKET_RETRY_OPTIONS) };
    } catch (error) {
      return { ok: false, refusal: toRefusalData(error) };
    }
  }

  return {
    shot,
    acceptCapture: (image: LocalImage) => setShot({ image, ticket: requestTicket() }),
    discardShot: () => setShot(null),
  };
}
