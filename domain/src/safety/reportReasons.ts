import { PROFILE_LIMITS } from '../limits/profile';
import type { ReportReason } from '../model/safety';

interface ReasonText {
  label: string;
  /** Helps the reporter choose. */
  hint: string;
  /** Shown to a sanctioned member. */
  standard: string;
}

export const REASON_TEXTS: Record<ReportReason, ReasonText> = {
  underage: {
    label: `Under ${PROFILE_LIMITS.minAge}`,
    hint: 'They look or say they’re under age',
    standard: `Daylit is only for people aged ${PROFILE_LIMITS.minAge} and over.`,
  },
  threats: {
    label: 'Threats',
    hint: 'Violence, stalking or blackmail',
    standard: 'Threats, stalking and blackmail have no place here, even as a joke.',
  },
  harassment: {
    label: 'Harassment',
    hint: 'Insults, hate or unwanted messages',
    standard: 'Insults, hate, pressure and repeated unwanted messages aren’t allowed.',
  },
  sexualContent: {
    label: 'Sexual content',
    hint: 'Nudity, or messages you didn’t ask for',
    standard: 'Keep sexual content out of your profile, and out of chats unless you both want it.',
  },
  scam: {
    label: 'Scam',
    hint: 'Asking for money, or selling something',
    standard: 'Never ask a member for money or codes, or use Daylit to sell or promote anything.',
  },
  fakePhotos: {
    label: 'Fake or edited photos',
    hint: 'Not them, or not as they are today',
    standard: 'Fresh photos must show you as you are today, with nothing altered.',
  },
  other: {
    label: 'Other',
    hint: 'Anything else that felt wrong',
    standard: 'Your profile and messages must follow our community standards.',
  },
};
