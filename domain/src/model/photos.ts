export interface StoredImage {
  /** Path of the card-size file; the thumbnail path is derived from it. */
  storagePath: string;
  thumbhash: string;
  width: number;
  height: number;
}

/** `freshPhotos/{id}` */
export interface FreshPhoto extends StoredImage {
  id: string;
  userId: string;
  capturedAt: number;
  expiresAt: number;
  extended: boolean;
  recovered: boolean;
  /** When the next expiry reminder is due; null once the final one has been sent. */
  remindAt: number | null;
  state: 'live' | 'expired' | 'removed';
  order: number;
}

/** `uploads/{id}` */
export interface Upload extends StoredImage {
  id: string;
  userId: string;
  order: number;
  createdAt: number;
}
