import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { MINUTE_MS } from '@daylit/domain/time';
import { formatDays, type DocumentContent } from './documentContent';

export const PRIVACY: DocumentContent = {
  title: 'Privacy policy',
  intro:
    'We use your information to introduce you to people and to keep Daylit safe. We don’t sell it, and the app has no adverts or advertising trackers.',
  sections: [
    {
      heading: 'What we hold',
      paragraphs: [
        'Your sign-in: an e-mail address, a phone number, an Apple or Google account, or a passkey’s public key. We also keep a scrambled form of your network address for a short time, to limit sign-in attempts.',
        'Your profile: name, birth date, gender, who you want to see, preferences, bio, badges, photos, time zone and approximate location. Who you want to see can reveal your sexual orientation. We use it only to decide who is shown to whom.',
        'Your activity: swipes, matches, messages, games, blocks, reports, purchases, the days you opened the app and, if you allow notifications, a token for your phone. We never see your card details.',
      ],
    },
    {
      heading: 'What other members see',
      paragraphs: [
        'Your name, age, gender, bio, badges, fresh photos with their dates, a rounded distance, and whether you’re visiting through travel mode. They never see your birth date, contact details, position, preferences or when you were last online.',
        `No member but a current match can open your uploads. Links to photos expire within ${PHOTO_LIMITS.linkLifetimeMs / MINUTE_MS} minutes, though we can’t stop someone taking a screenshot.`,
        'Someone learns that you liked them if you match, if you send a super like, or if they have Daylit Plus. Nobody is told that you passed on them, blocked them or reported them.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'Your exact position never leaves your phone. The app first moves it to the centre of a map square about a kilometre across, and our server does the same again before storing it. Distances are measured between squares and shown in whole kilometres.',
        'We update it when you open the app, never in the background. You can refuse location access and choose a city instead.',
      ],
    },
    {
      heading: 'Your photos',
      paragraphs: [
        'We resize every photo and remove its hidden details, such as where it was taken. We don’t retouch photos or use face recognition. We keep a fingerprint of each file, so that it can’t be used again as a fresh photo.',
        `An expired photo is deleted once it can no longer be recovered, which is ${formatDays(PHOTO_LIMITS.recoveryWindowMs)} after it expires at the latest, unless a game or a report still holds it.`,
      ],
    },
    {
      heading: 'How Discover is ordered',
      paragraphs: [
        'People who super liked you come first. The rest are ordered automatically by distance, shared badges, earned badges, recent activity, boosts, and your age and badge preferences. We don’t score how anyone looks.',
      ],
    },
    {
      heading: 'Messages and moderators',
      paragraphs: [
        'Messages are stored on our servers and are not end-to-end encrypted. Notifications never include their text.',
        `Moderators see a conversation only when it’s reported. A report keeps a copy of the reported profile, its photos and the last ${SAFETY_LIMITS.evidenceMessageCount} messages between the two of you. If you were matched, that includes the reported member’s uploads. Moderators aren’t shown who reported, though a name in a message stays as it was written.`,
        `The copy is kept even if the member removes a photo, and is deleted ${formatDays(SAFETY_LIMITS.closedEvidenceRetentionMs)} after the case is closed. The report and the moderators’ decisions stay on record.`,
      ],
    },
    {
      heading: 'Who helps us run Daylit',
      paragraphs: [
        'Google Firebase runs our sign-in, database and servers. Other providers store photos and deliver our e-mails, texts and notifications. Apple or Google handles your payments.',
        'If the app crashes, it sends Sentry a technical report with the error, the app version and the kind of phone. We leave out your name, contact details, messages and location.',
        'We give information to the authorities only when the law requires it.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can edit your profile at any time. In Settings you can choose your notifications, download your data and delete your account. To correct anything else, or to object to how we use it, contact support from Settings. You can also complain to your data protection authority.',
      ],
    },
    {
      heading: 'When you delete your account',
      paragraphs: [
        'We remove your sign-in, profile, photos and other personal records, and end your matches. In reports, your name and account are replaced with random tokens. Three things stay on our servers, where no member can read them.',
        `Your messages stay for ${formatDays(CHAT_LIMITS.endedMatchRetentionMs)}, so that a conversation can still be reported. If a former match does report or block you, their block list shows the name they knew you by, for the same length of time.`,
        'The text evidence in an open report stays until that case is closed.',
        `A scrambled form of your sign-in stays for ${formatDays(SAFETY_LIMITS.deletedSignInRetentionMs)}, or for as long as a ban lasts, so that nobody escapes a penalty by joining again.`,
        'We also keep two records that no longer name you: the fingerprints of your fresh photos, so that they can’t be used again, and your store transactions, so that a purchase counts only once and a subscription can be restored.',
      ],
    },
  ],
};
