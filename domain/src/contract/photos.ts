import { z } from 'zod';
import { PHOTO_LIMITS } from '../limits/photos';
import { formatPhotoDuration } from '../photos/photoText';
import { imageKindSchema, imageLinksSchema, remoteImageSchema } from './cards';
import { documentIdSchema, emptySchema, userIdSchema } from './common';
import { limitPerHour, limitPerMinute, type OperationTable, type RefusalTable } from './operation';

const MAX_REORDERED_IDS = 100;

const imageReferenceSchema = z.object({ kind: imageKindSchema, id: documentIdSchema });
export type ImageReference = z.infer<typeof imageReferenceSchema>;

const ownImageKindSchema = imageKindSchema.exclude(['gamePhoto']);
export type OwnImageKind = z.infer<typeof ownImageKindSchema>;

const ownImageReferenceSchema = imageReferenceSchema.extend({ kind: ownImageKindSchema });
export type OwnImageReference = z.infer<typeof ownImageReferenceSchema>;

const prolongPhotoOperation = {
  router: 'api',
  access: 'active',
  rateLimit: limitPerHour(60),
  input: z.object({ photoId: documentIdSchema }),
  output: z.object({ expiresAt: z.number() }),
} as const;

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
    input: z.object({
      ticketId: documentIdSchema,
      imageBase64: z.string(),
      /** Removed in the commit that saves the new photo, which takes its position. */
      replacedPhotoId: documentIdSchema.nullish(),
    }),
    output: z.object({ photoId: z.string() }),
  },
  saveUpload: {
    router: 'photos',
    access: 'active',
    rateLimit: limitPerHour(120),
    input: z.object({ imageBase64: z.string() }),
    output: z.object({ uploadId: z.string() }),
  },
  extendPhoto: prolongPhotoOperation,
  recoverPhoto: prolongPhotoOperation,
  reorderImages: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(60),
    input: z.object({
      kind: ownImageKindSchema,
      ids: z.array(documentIdSchema).max(MAX_REORDERED_IDS),
    }),
    output: emptySchema,
  },
  deleteOwnImage: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(60),
    input: ownImageReferenceSchema,
    output: emptySchema,
  },
  getMemberAlbum: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(60),
    input: z.object({ userId: userIdSchema }),
    output: z.object({ uploads: z.array(remoteImageSchema) }),
  },
  renewImageLinks: {
    router: 'api',
    access: 'active',
    rateLimit: limitPerMinute(240),
    input: z.object({ images: z.array(imageReferenceSchema).max(PHOTO_LIMITS.maxLinksPerRequest) }),
    /** Omits images that do not exist and images that the requester may not see alike. */
    output: z.object({ images: z.array(imageReferenceSchema.extend({ links: imageLinksSchema })) }),
  },
} satisfies OperationTable;

export const photoRefusals = {
  captureTicketInvalid: 'That shot was already saved, or was not taken here. Take a new one.',
  captureTicketExpired: `That shot is over ${formatPhotoDuration(PHOTO_LIMITS.captureTicketLifetimeMs)} old, so it can no longer be saved. Take a new one.`,
  freshPhotoLimit: `You have ${PHOTO_LIMITS.maxFreshPhotos} fresh photos. Delete one to make room.`,
  uploadLimit: `Your album holds ${PHOTO_LIMITS.maxUploads} photos. Delete one to add another.`,
  imageAlreadyUsed: 'That picture has been used before. A fresh photo has to be a new one.',
  imageUnsupported: 'That file is not a JPEG, PNG or WebP picture.',
  imageHeif: 'That picture is in HEIC or AVIF format. Save it as a JPEG and try again.',
  imageDamaged: 'That picture is cut off or damaged. Try another copy of it.',
  imageTooLarge: `That picture is over ${PHOTO_LIMITS.maxFileBytes / 1024 ** 2} MB. Choose a smaller one.`,
  imageTooManyPixels: `That picture is over ${PHOTO_LIMITS.maxPixels / 1e6} megapixels. Choose a smaller one.`,
  photoNotFound: 'That photo has been deleted.',
  photoNotLive: 'That photo has expired, so it cannot be extended.',
  photoAlreadyExtended: 'A photo can be extended only once.',
  photoNotExpired: 'That photo is still on your profile.',
  photoAlreadyRecovered: 'A photo can be recovered only once.',
  recoveryWindowClosed: `That photo expired over ${formatPhotoDuration(PHOTO_LIMITS.recoveryWindowMs)} ago, so it cannot be recovered.`,
  albumLocked: 'Albums are open only between matches.',
} satisfies RefusalTable;
