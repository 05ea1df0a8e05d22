import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { getPhotoExpiry, getRecoveryDeadline, isPhotoLive } from '@daylit/domain/photos/photoLife';
import { formatPhotoDate } from '@daylit/domain/photos/photoText';
import type { ComponentProps } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { useImageEdits, useOwnPhotos, type OwnPhoto } from '../../hooks/photos/useOwnImages';
import { useConfirm } from '../../hooks/useConfirm';
import { POWER_UP_COPY } from '../powerUpStore/powerUpCopy';
import { listMoveActions } from './moveActions';

const DELETE_QUESTION = {
  title: 'Delete this photo?',
  message: 'A deleted photo can’t be recovered.',
};
const DELETE_LAST_QUESTION = {
  title: 'Delete your last photo?',
  message: 'Your profile will be hidden, and you can’t swipe, until you take a new one.',
};

type FreshPhotoMenuProps = {
  /** The menu is closed while this is undefined. */
  photo: OwnPhoto | undefined;
  onProlong: (photo: OwnPhoto) => void;
  onClose: () => void;
};

export function FreshPhotoMenu({ photo, onProlong, onClose }: FreshPhotoMenuProps) {
  const confirm = useConfirm();
  const { livePhotos, now } = useOwnPhotos();
  const { reorderImages, deleteImage } = useImageEdits('freshPhoto');

  async function confirmDeletion(target: OwnPhoto) {
    const isLastLivePhoto = livePhotos.length === 1 && isPhotoLive(target, now);
    const question = isLastLivePhoto ? DELETE_LAST_QUESTION : DELETE_QUESTION;
    const isConfirmed = await confirm({ ...question, confirmLabel: 'Delete', destructive: true });
    if (isConfirmed) deleteImage(target.id);
  }

  function listActions(target: OwnPhoto): ComponentProps<typeof ActionSheet>['actions'] {
    const prolongAction = isPhotoLive(target, now)
      ? {
          label: 'Extend',
          icon: POWER_UP_COPY.extensions.icon,
          disabled: target.extended,
          subtitle: target.extended ? describeRefusal({ code: 'photoAlreadyExtended' }) : undefined,
        }
      : {
          label: 'Recover',
          icon: POWER_UP_COPY.recovers.icon,
          subtitle: `Possible until ${formatPhotoDate(getRecoveryDeadline(target))}`,
        };
    return [
      { ...prolongAction, onPress: () => onProlong(target) },
      ...listMoveActions(livePhotos, target.id, reorderImages),
      {
        label: 'Delete photo',
        icon: 'trash',
        danger: true,
        onPress: () => void confirmDeletion(target),
      },
    ];
  }

  return (
    <ActionSheet
      visible={photo !== undefined}
      onClose={onClose}
      title="Your fresh photo"
      subtitle={photo && describeDates(photo, now)}
      actions={photo ? listActions(photo) : []}
    />
  );
}

function describeDates(photo: OwnPhoto, now: number): string {
  const verb = isPhotoLive(photo, now) ? 'expires' : 'expired';
  const expiryDate = formatPhotoDate(getPhotoExpiry(photo));
  return `Taken on ${formatPhotoDate(photo.capturedAt)}. It ${verb} on ${expiryDate}.`;
}
