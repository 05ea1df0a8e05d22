import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import type { DocumentContent } from './documentContent';

export const STANDARDS: DocumentContent = {
  title: 'Community standards',
  intro:
    'Daylit works when people turn up as themselves and treat each other well. These standards cover your profile, photos, messages and games, and what happens when you meet.',
  sections: [
    {
      heading: 'Be yourself, as you are today',
      paragraphs: [
        'Use the name you go by and your real birth date. Keep one account, and use it yourself.',
        'Fresh photos must show you. Don’t photograph a screen, a print or someone else, and don’t use anything that alters what the camera sees. Only add uploads that you have the right to share.',
      ],
    },
    {
      heading: 'Adults only',
      paragraphs: [
        `You must be ${PROFILE_LIMITS.minAge} or older. Don’t post photos of children on their own. Any sexual content involving a minor means a ban. If you think a member is under age, report them: those reports go to the top of our queue.`,
      ],
    },
    {
      heading: 'Be kind, and take no for an answer',
      paragraphs: [
        'Nobody owes you a reply, a photo or a date. No insults, pressure or repeated unwanted messages. If someone unmatches or blocks you, don’t look for them elsewhere.',
      ],
    },
    {
      heading: 'No hate, no threats',
      paragraphs: [
        'Never attack or demean anyone for their race, ethnicity, nationality, religion, disability, age, body, gender identity or sexual orientation.',
        'Threats, stalking, blackmail, and encouraging violence or self-harm have no place here, even as a joke.',
      ],
    },
    {
      heading: 'Ask first',
      paragraphs: [
        'Keep nudity and sexual content out of your photos, uploads and bio. In a chat, make sure that you both want the conversation to go there, and stop when asked. Don’t offer or ask for sex in return for money or gifts.',
      ],
    },
    {
      heading: 'No scams, no selling',
      paragraphs: [
        'Never ask a member for money, bank details or a sign-in code. Don’t use Daylit to advertise, recruit, promote investments or collect followers.',
      ],
    },
    {
      heading: 'Keep private things private',
      paragraphs: [
        'A match’s album and messages are meant for you alone. Don’t publish them. Never reveal someone’s address, workplace, health, orientation or gender history without their permission.',
      ],
    },
    {
      heading: 'Tell us when something is wrong',
      paragraphs: [
        'You can report someone from their card, their profile or your chat, even after it has ended. Reporting also blocks them, and we never tell them who reported. You can block without reporting, too. Please don’t make reports that you know are untrue.',
      ],
    },
    {
      heading: 'If a standard is broken',
      paragraphs: [
        `A moderator reviews each report; no penalty is automatic. They may remove a photo, give a warning, suspend an account for up to ${Math.max(...SAFETY_LIMITS.suspensionDays)} days or ban it. An upheld report also takes away the Respectful badge.`,
        'We tell the reporter when their report has been reviewed. If you get a penalty, we tell you why. If you think we got it wrong, contact support: decisions can be reversed. Deleting your account and joining again doesn’t lift a suspension or a ban.',
      ],
    },
  ],
};
