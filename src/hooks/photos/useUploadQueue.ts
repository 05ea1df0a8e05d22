import { isTransientRefusal } from '@daylit/domain/contract/callableErrors';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { Refusal, type RefusalData } from '@daylit/domain/refusal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LocalImage } from '../../services/ports';
import { callOperation } from '../../store/callOperation';
import { useAppDispatch } from '../../store/hooks';
import { unsentUploadsCounted } from '../../store/slices/imagesSlice';
import { createId } from '../../utils/createId';
import { usePorts } from '../usePorts';
import { useToast } from '../useToast';

type UploadState =
  | { status: 'waiting' | 'sending' | 'added' }
  | { status: 'failed'; errorText: string; canRetry: boolean };

export interface QueuedUpload {
  /** The operation id, so a retry after a lost reply adds the image once. */
  id: string;
  image: LocalImage;
  state: UploadState;
}

function toFailedState(error: unknown): UploadState {
  // Anything but a refusal means that the device could not decode the file.
  const refusal: RefusalData = error instanceof Refusal ? error.data : { code: 'imageDamaged' };
  const canRetry = isTransientRefusal(refusal) || refusal.code === 'uploadLimit';
  return { status: 'failed', errorText: describeRefusal(refusal), canRetry };
}

function isUnfinished({ state }: QueuedUpload): boolean {
  return state.status === 'waiting' || state.status === 'sending';
}

/** Sends gallery images one at a time, in the order picked. A failure does not stop the others. */
export function useUploadQueue() {
  const { gallery, crashReporter } = usePorts();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [queue, setQueue] = useState<QueuedUpload[]>([]);
  const lastSendRef = useRef(Promise.resolve());

  const releaseImages = useEffectEvent(() => queue.forEach(({ image }) => void image.release()));
  useEffect(() => () => releaseImages(), []);

  const unsentCount = queue.filter(({ state }) => state.status !== 'added').length;
  useEffect(() => {
    dispatch(unsentUploadsCounted(unsentCount));
  }, [dispatch, unsentCount]);

  function setUploadState(id: string, state: UploadState) {
    setQueue((uploads) => {
      const updated = uploads.map((upload) => (upload.id === id ? { ...upload, state } : upload));
      if (updated.some(isUnfinished)) return updated;
      return updated.filter((upload) => upload.state.status === 'failed');
    });
  }

  async function sendUpload({ id, image }: QueuedUpload) {
    setUploadState(id, { status: 'sending' });
    try {
      await dispatch(callOperation('saveUpload', { imageBase64: await image.readBase64() }, id));
      setUploadState(id, { status: 'added' });
      void image.release();
    } catch (error) {
      setUploadState(id, toFailedState(error));
    }
  }

  function scheduleUpload(upload: QueuedUpload) {
    setUploadState(upload.id, { status: 'waiting' });
    lastSendRef.current = lastSendRef.current.then(() => sendUpload(upload));
  }

  async function pickUploads(maxCount: number) {
    try {
      for (const image of await gallery.pickImages(maxCount)) {
        const upload: QueuedUpload = { id: createId(), image, state: { status: 'waiting' } };
        setQueue((uploads) => [...uploads, upload]);
        scheduleUpload(upload);
      }
    } catch (error) {
      crashReporter.reportError(error);
      showToast('Those photos couldn’t be opened. Try again.', 'error');
    }
  }

  function dismissUpload({ id, image }: QueuedUpload) {
    setQueue((uploads) => uploads.filter((upload) => upload.id !== id));
    void image.release();
  }

  const unfinishedCount = queue.filter(isUnfinished).length;
  return { queue, unfinishedCount, pickUploads, retryUpload: scheduleUpload, dismissUpload };
}
