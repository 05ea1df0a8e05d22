import type { OwnImageKind } from '@daylit/domain/contract/photos';
import { sortImagesByIds } from '@daylit/domain/photos/imageOrder';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { OutboxRequest } from '../outbox/outboxItem';
import type { RootState } from '../storeTypes';
import { accountDocumentsChanged } from './accountSlice';
import { outboxItemDelivered } from './outboxSlice';

type ImageEdit = Extract<OutboxRequest, { type: 'reorderImages' | 'deleteOwnImage' }>;

interface ImagesState {
  /** Edits that the server has acknowledged, kept until the snapshot that contains them arrives. */
  deliveredEdits: ImageEdit[];
  /** Gallery uploads that are waiting, being sent or have failed. */
  unsentUploadCount: number;
}

const initialState: ImagesState = { deliveredEdits: [], unsentUploadCount: 0 };

function isImageEdit<Request extends OutboxRequest>(
  request: Request,
): request is Request & ImageEdit {
  return request.type === 'reorderImages' || request.type === 'deleteOwnImage';
}

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    unsentUploadsCounted(state, action: PayloadAction<number>) {
      state.unsentUploadCount = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(outboxItemDelivered, (state, { payload }) => {
      if (isImageEdit(payload)) state.deliveredEdits.push(payload);
    });
    builder.addCase(accountDocumentsChanged, (state, { payload }) => {
      const snapshots = { freshPhoto: payload.freshPhotos, upload: payload.uploads };
      state.deliveredEdits = state.deliveredEdits.filter(({ input }) => !snapshots[input.kind]);
    });
  },
});

export const { unsentUploadsCounted } = imagesSlice.actions;

const selectImageEdits = createSelector(
  [(state: RootState) => state.images.deliveredEdits, (state: RootState) => state.outbox.items],
  (deliveredEdits, items): ImageEdit[] => [...deliveredEdits, ...items.filter(isImageEdit)],
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

function applyImageEdits<Image extends { id: string; order: number }, Kind extends OwnImageKind>(
  kind: Kind,
  images: Image[],
  edits: ImageEdit[],
): (Image & { kind: Kind })[] {
  let editedImages = images.map((image) => ({ ...image, kind }));
  for (const edit of edits.filter(({ input }) => input.kind === kind)) {
    editedImages =
      edit.type === 'reorderImages'
        ? sortImagesByIds(editedImages, edit.input.ids)
        : editedImages.filter((image) => image.id !== edit.input.id);
  }
  return editedImages;
}

/** With the member's queued edits applied; undefined while loading. */
export const selectOwnPhotos = createSelector(
  [(state: RootState) => state.account.freshPhotos, selectImageEdits],
  (photos, edits) => photos && applyImageEdits('freshPhoto', photos, edits),
);

export const selectOwnUploads = createSelector(
  [(state: RootState) => state.account.uploads, selectImageEdits],
  (uploads, edits) => uploads && applyImageEdits('upload', uploads, edits),
);
