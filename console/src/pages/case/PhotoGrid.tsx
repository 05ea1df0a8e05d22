import type { ImageKind } from '@daylit/domain/contract/cards';
import type { CaseImage } from '@daylit/domain/contract/moderation';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useState } from 'react';
import { ACTION_DISPLAYS } from '../../caseDisplay';
import { ModalDialog } from '../../components/ModalDialog';
import { Tag } from '../../components/Tag';
import { Time } from '../../components/Time';

const KIND_LABELS: Record<ImageKind, string> = {
  freshPhoto: 'Fresh photo',
  upload: 'Upload',
  gamePhoto: 'Game photo',
};

type PhotoGridProps = { images: CaseImage[]; onRemove: (imageId: string) => void };

export function PhotoGrid({ images, onRemove }: PhotoGridProps) {
  const [openImageId, setOpenImageId] = useState<string | null>(null);
  const openImage = images.find(({ id }) => id === openImageId);
  if (images.length === 0) return null;

  function requestRemoval(imageId: string) {
    setOpenImageId(null);
    onRemove(imageId);
  }

  return (
    <>
      <div className="photo-grid">
        {images.map(({ id, kind, links, isRemoved }) => (
          <button key={id} data-removed={isRemoved} onClick={() => setOpenImageId(id)}>
            <img src={links.thumbnailUrl} alt="" />
            <span className="tag">{isRemoved ? 'Removed' : KIND_LABELS[kind]}</span>
          </button>
        ))}
      </div>
      <p className="caption">Open a photo to see it in full or to remove it.</p>
      {openImage && (
        <ModalDialog title={KIND_LABELS[openImage.kind]} onClose={() => setOpenImageId(null)}>
          <img className="full-photo" src={openImage.links.url} alt="The reported photo" />
          <footer>
            <span className="caption">
              Added <Time time={openImage.createdAt} />
            </span>
            {openImage.isRemoved ? (
              <Tag {...ACTION_DISPLAYS.removePhoto} />
            ) : (
              <button
                className="button"
                data-variant="danger"
                onClick={() => requestRemoval(openImage.id)}
              >
                <FontAwesomeIcon icon={faTrashCan} /> Remove photo
              </button>
            )}
          </footer>
        </ModalDialog>
      )}
    </>
  );
}
