import { memo } from 'react';

import { CellThumbnail, GridCell } from '../page-organizer/GridCell';
import type { GridLayout } from '../page-organizer/gridLayout';
import { useAppNavigation } from '../routes';
import type { BatchImage } from './batchImage';
import { ImageTile } from './ImageTile';

interface ImageCellProps {
  image: BatchImage;
  layout: GridLayout;
  cellIndex: number;
  isDropTarget: boolean;
  onRemove: (image: BatchImage) => void;
}

export const ImageCell = memo(function ImageCell({
  image,
  layout,
  cellIndex,
  isDropTarget,
  onRemove,
}: ImageCellProps) {
  const navigation = useAppNavigation();
  return (
    <GridCell layout={layout} cellIndex={cellIndex}>
      <CellThumbnail layout={layout} isDropTarget={isDropTarget}>
        <ImageTile
          image={image}
          number={cellIndex + 1}
          onOpen={() => navigation.navigate('ScanEditor', { imageId: image.id })}
          onRemove={() => onRemove(image)}
        />
      </CellThumbnail>
    </GridCell>
  );
});
