/** The steps before the profile exists. */
export const QUESTION_STEPS = [
  'name',
  'birthDate',
  'gender',
  'seeking',
  'preferences',
  'badges',
  'location',
  'standards',
] as const;
export type QuestionStep = (typeof QUESTION_STEPS)[number];

export const ONBOARDING_STEPS = [...QUESTION_STEPS, 'photo'] as const;

export type QuestionProps = { onDone: () => void };
