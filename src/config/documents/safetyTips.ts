import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { formatDays, type DocumentContent } from './documentContent';

export const SAFETY_TIPS: DocumentContent = {
  title: 'Safety tips',
  intro:
    'Most people are here for the same reason as you. A few habits protect you from the ones who aren’t. If you’re in danger now, call your local emergency number first.',
  sections: [
    {
      heading: 'What a fresh photo tells you',
      paragraphs: [
        'A fresh photo was saved through the Daylit camera and dated by our server. It isn’t an identity or background check. A determined person could photograph a picture or tamper with their copy of the app, so have a video call before you meet.',
        'Earned badges show how someone has used Daylit. They’re no promise of how that person will behave.',
      ],
    },
    {
      heading: 'While you’re chatting',
      paragraphs: [
        'Keep your surname, address, workplace and daily routine to yourself until you trust someone. Check your photos for street signs, work passes and school uniforms.',
        'Stay on Daylit while you get to know each other. Moderators can only look into messages that were sent here.',
        'Think carefully before sharing intimate pictures anywhere. If someone threatens to publish them, don’t pay. Keep the messages, report the member and go to the police.',
      ],
    },
    {
      heading: 'Never send money',
      paragraphs: [
        'Not for a ticket, an emergency or an investment, however well you feel you know them. Be wary of anyone who falls for you very fast but can never meet or call.',
        'Never share a sign-in code. Nobody from Daylit will ask for one. If you’ve already sent money, call your bank straight away.',
      ],
    },
    {
      heading: 'The first few dates',
      paragraphs: [
        'Meet somewhere public and busy, and stay there. Tell a friend who you’re meeting, where, and when you’ll check in.',
        'Make your own way there and back, with your phone charged. Keep your drink and your things in sight. If you suddenly feel unwell, tell the staff.',
        'You can leave at any time. You don’t need a reason, and you don’t need to be polite about it.',
      ],
    },
    {
      heading: 'Consent and health',
      paragraphs: [
        'Consent is a clear, willing yes, each time, and either of you can take it back. Someone who is asleep, very drunk or frightened can’t give it. Talk about protection and testing beforehand.',
      ],
    },
    {
      heading: 'When you travel',
      paragraphs: [
        'Laws and attitudes differ, and in some places LGBTQ+ people face real danger. Check before you go. If you share your location, opening Daylit somewhere new shows your profile to people there.',
      ],
    },
    {
      heading: 'If something goes wrong',
      paragraphs: [
        `Block or report someone from their profile or your chat. They vanish at once and aren’t told. If they unmatch first, you can still report the conversation for ${formatDays(CHAT_LIMITS.endedMatchRetentionMs)}.`,
        'What someone else chose to do is not your fault. Talk to a person you trust, a doctor or a local support service. A report to Daylit doesn’t reach the police or the emergency services.',
      ],
    },
  ],
};
