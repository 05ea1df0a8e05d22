import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { formatDays, type DocumentContent } from './documentContent';

export const TERMS: DocumentContent = {
  title: 'Terms of use',
  intro:
    'These terms say what you can expect from Daylit and what we ask of you. By creating an account you agree to them and to the community standards.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        `You must be ${PROFILE_LIMITS.minAge} or older and not banned from Daylit. Give your true birth date: it can’t be changed later. Keep your sign-in to yourself, as you’re responsible for what is done with your account.`,
        'Don’t use bots or a modified app, collect other members’ information, or try to get round a limit, a block or a penalty.',
      ],
    },
    {
      heading: 'Fresh photos',
      paragraphs: [
        `A fresh photo stays live for ${formatDays(PHOTO_LIMITS.lifetimeMs)}. Without a live one you keep your chats, but you’re hidden from Discover and can’t swipe.`,
        `An extension adds ${formatDays(PHOTO_LIMITS.extensionMs)} to a live photo. A recover brings a photo back for ${formatDays(PHOTO_LIMITS.recoveredLifetimeMs)} if it expired within the last ${formatDays(PHOTO_LIMITS.recoveryWindowMs)}. Each works once per photo, and the photo always shows its true age.`,
      ],
    },
    {
      heading: 'What we vouch for',
      paragraphs: [
        'The app takes fresh photos with the camera only, with no gallery and no filters. Our server dates each one by its own clock and refuses a file that is already a fresh photo.',
        'We can’t prove what was in front of the lens. Someone could photograph a picture, or use a modified app to send an image in place of the camera’s. We don’t check identities or criminal records. Please read the safety tips, and report photos that look wrong.',
      ],
    },
    {
      heading: 'What you post',
      paragraphs: [
        'Your photos and words stay yours. You allow us to store them, resize them and show them to other members and to moderators, only as needed to run Daylit and as the privacy policy describes.',
      ],
    },
    {
      heading: 'Daylit Plus',
      paragraphs: [
        'Daylit is free to use. Daylit Plus is an optional subscription that adds seeing who liked you, unlimited likes and rewinds, a weekly boost, hard filters, incognito and travel mode. An unused weekly boost doesn’t carry over.',
        'You pay through the App Store or Google Play, at the price and for the period shown before you buy. It renews automatically until you cancel in your store’s subscription settings. If you cancel, you keep Plus until the end of the period you paid for.',
        'When Plus ends, its perks stop. If you were incognito you stay hidden, and you can swipe again once you renew or switch incognito off.',
        'Deleting the app or your account does not cancel a subscription. Cancel it in the store.',
      ],
    },
    {
      heading: 'Power-ups and earned badges',
      paragraphs: [
        'Power-ups that you buy never expire. They have no cash value, can’t be moved to another account and are lost if you delete yours. A boost or a super like helps you to be seen, but can’t promise a match.',
        'Earned badges can’t be bought. They’re worked out each night, so their levels and benefits can go down as well as up.',
      ],
    },
    {
      heading: 'Refunds',
      paragraphs: [
        'A failed or cancelled purchase changes nothing. If you paid and the app closed before delivering, your purchase arrives the next time you open it. Restore brings back a subscription that is still running.',
        'Ask the store you paid for a refund; its rules and your legal rights apply. A refund ends the subscription, or removes what is unspent of that pack.',
      ],
    },
    {
      heading: 'Ending your membership',
      paragraphs: [
        'You can delete your account in Settings at any time. We may warn, suspend or ban a member who breaks these terms or the community standards. If we do, you’ll see why, and you can still download your data and delete your account.',
      ],
    },
    {
      heading: 'Our responsibility',
      paragraphs: [
        'We run Daylit with reasonable care, but can’t promise that it will always be available or that you’ll meet someone. Members are responsible for their own words and actions. Nothing here takes away rights that the law gives you as a consumer.',
        'If these terms change, the new version will be on this page. For questions, contact support from Settings.',
      ],
    },
  ],
};
