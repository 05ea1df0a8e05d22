import { moveId } from '@daylit/domain/photos/imageOrder';

/** Menu actions that reorder an image without a drag. Empty when `images` does not contain it. */
export function listMoveActions(
  images: readonly { id: string }[],
  imageId: string,
  onReorder: (ids: string[]) => void,
) {
  const ids = images.map((image) => image.id);
  const index = ids.indexOf(imageId);
  if (index === -1) return [];

  const moves = [
    { label: 'Show first', icon: 'star', toIndex: 0, isOffered: index > 0 },
    { label: 'Move earlier', icon: 'arrow-left', toIndex: index - 1, isOffered: index > 1 },
    {
      label: 'Move later',
      icon: 'arrow-right',
      toIndex: index + 1,
      isOffered: index < ids.length - 1,
    },
  ] as const;
  return moves
    .filter((move) => move.isOffered)
    .map(({ label, icon, toIndex }) => ({
      label,
      icon,
      onPress: () => onReorder(moveId(ids, imageId, toIndex)),
    }));
}
