import { z } from 'zod';

const requiredText = z.string().trim().min(1, 'Must not be empty');
const googleClientId = z.string().trim().endsWith('.apps.googleusercontent.com');

const settingsSchema = z.strictObject({
  firebase: z.object({ apiKey: requiredText, projectId: requiredText, appId: requiredText }),
  functionsRegion: requiredText,
  supportEmail: z.email(),
  /** Null disables Google sign-in. */
  google: z.strictObject({ webClientId: googleClientId, iosClientId: googleClientId }).nullable(),
  /** Null disables crash reports. */
  sentryDsn: z.url({ protocol: /^https$/ }).nullable(),
});

export type PhoneSettings = z.infer<typeof settingsSchema>;

export function parseSettings(json: unknown): PhoneSettings {
  const result = settingsSchema.safeParse(json);
  if (!result.success) {
    throw new Error(`settings.json is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
