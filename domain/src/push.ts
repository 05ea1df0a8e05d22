import { z } from 'zod';

export const NOTIFICATION_KINDS = [
  'match',
  'message',
  'game',
  'superLike',
  'photoReminder',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** All values are strings, because push services and notification payloads accept nothing else. */
export const pushMessageSchema = z.object({
  /** Stable per event, so a redelivered push replaces the displayed notification. */
  id: z.string(),
  recipientId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  matchId: z.string().optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
