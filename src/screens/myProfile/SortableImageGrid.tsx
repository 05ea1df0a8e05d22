import { useRef, type ReactNode } from 'react';
import Sortable from 'react-native-sortables';
import { spacing } from '../../config/theme';
import { usePorts } from '../../hooks/usePorts';

const DRAG_ACTIVATION_MS = 300;

type SortableImageGridProps<Image> = {
  images: Image[];
  columnCount: number;
  /** Images from this index on keep their positions. */
  movableCount?: number;
  onReorder: (ids: string[]) => void;
  onSelect: (image: Image) => void;
  renderTile: (image: Image, index: number, onPress: () => void) => ReactNode;
};

export function SortableImageGrid<Image extends { id: string }>({
  images,
  columnCount,
  movableCount = images.length,
  onReorder,
  onSelect,
  renderTile,
}: SortableImageGridProps<Image>) {
  const { haptics } = usePorts();
  // The release that ends a drag must not also count as a press on the tile.
  const hasMovedRef = useRef(false);

  return (
    <Sortable.Grid
      customHandle
      data={images}
      columns={columnCount}
      rowGap={spacing.sm}
      columnGap={spacing.sm}
      dragActivationDelay={DRAG_ACTIVATION_MS}
      enableActiveItemSnap={false}
      activeItemScale={1.06}
      inactiveItemOpacity={0.8}
      onDragStart={() => haptics.playLight()}
      onOrderChange={() => (hasMovedRef.current = true)}
      onActiveItemDropped={() => (hasMovedRef.current = false)}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onReorder(data.map((image) => image.id));
      }}
      renderItem={({ item, index }) => (
        <Sortable.Handle mode={index < movableCount ? 'draggable' : 'fixed-order'}>
          {renderTile(item, index, () => {
            if (!hasMovedRef.current) onSelect(item);
          })}
        </Sortable.Handle>
      )}
    />
  );
}
