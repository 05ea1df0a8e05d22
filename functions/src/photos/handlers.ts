import type { photoOperations } from '@daylit/domain/contract/photos';
import type { HandlerTable } from '../core/handlerTypes';
import { issueCaptureTicket } from './captureTickets';
import { getMemberAlbum, renewImageLinks } from './imageAccess';
import { extendPhoto, recoverPhoto } from './prolongPhoto';
import { deleteOwnImage } from './removeImage';
import { reorderImages } from './reorderImages';
import { saveFreshPhoto } from './saveFreshPhoto';
import { saveUpload } from './saveUpload';

export const photoHandlers: HandlerTable<typeof photoOperations> = {
  issueCaptureTicket,
  saveFreshPhoto,
  saveUpload,
  extendPhoto,
  recoverPhoto,
  reorderImages,
  deleteOwnImage,
  getMemberAlbum,
  renewImageLinks,
};
