import { z } from 'zod';
import { PHOTO_LIMITS } from '../limits/photos';
import { documentIdSchema, emptySchema } from './common';
import { limitPerHour, type OperationTable, type RefusalTable } from './operation';

export const photoOperations = {
  issueCaptureTicket: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerHour(300),
    input: emptySchema,
    output: z.object({ ticketId: z.string() }),
  },
  saveFreshPhoto: {
    router: 'photos',
    access: 'active',
    rateLimit: limitPerHour(60),
    input: z.object({ ticketId: documentIdSchema, imageBase64: z.string() }),
    output: z.object({ photoId: z.string() }),
  },
  saveUpload: {
    router: 'photos',
    access: 'active',
    rateLimit: limitPerHour(120),
    input: z.object({ imageBase64: z.string() }),
    output: z.object({ uploadId: z.string() }),
  },
} satisfies OperationTable;

export const photoRefusals = {
  captureTicketInvalid: 'That photo can no longer be saved. Take it again.',
  freshPhotoLimit: `You have ${PHOTO_LIMITS.maxFreshPhotos} fresh photos. Replace one to add another.`,
  uploadLimit: `Your album holds ${PHOTO_LIMITS.maxUploads} photos. Delete one to add another.`,
} satisfies RefusalTable;
