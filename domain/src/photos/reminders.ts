import { PHOTO_LIMITS } from '../limits/photos';
import type { PushMessage } from '../push';
import { getUtcDate } from '../time';
import { getPhotoExpiry, type PhotoDates } from './photoLife';
import { formatPhotoDuration } from './photoText';

interface ReminderPlan {
  message: PushMessage | null;
  nextRemindAt: number | null;
}

/** For a photo whose `remindAt` has passed. A reminder that a later one has overtaken is skipped. */
export function planReminder(photo: PhotoDates & { userId: string }, now: number): ReminderPlan {
  const expiry = getPhotoExpiry(photo);
  if (now >= expiry) return { message: null, nextRemindAt: null };

  const finalRemindAt = expiry - PHOTO_LIMITS.finalReminderLeadMs;
  const isFinal = now >= finalRemindAt;
  return {
    message: {
      // A member's photos that expire on the same date share an id, and therefore one push.
      id: `photoReminder-${isFinal ? 'final' : 'first'}-${getUtcDate(expiry)}`,
      recipientId: photo.userId,
      kind: 'photoReminder',
      title: `A photo expires in ${formatPhotoDuration(expiry - now)}`,
      body: 'Take a new one to keep your profile fresh.',
    },
    nextRemindAt: isFinal ? null : finalRemindAt,
  };
}
