import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { calculateAge } from '@daylit/domain/profile/age';
import { birthDateFieldsSchema } from '@daylit/domain/profile/birthDateFields';
import { getDefaultPreferences } from '@daylit/domain/profile/defaultPreferences';
import { formatISO } from 'date-fns/formatISO';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { onboardingDraftChanged, type OnboardingDraft } from '../../store/slices/onboardingSlice';
import { useServerTime } from '../useServerTime';

/** The answers so far, which are saved on every change, and the values derived from them. */
export function useOnboardingDraft() {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.onboarding);
  const updateDraft = useCallback(
    (changes: Partial<OnboardingDraft>) => {
      dispatch(onboardingDraftChanged(changes));
    },
    [dispatch],
  );

  const currentDate = formatISO(useServerTime(), { representation: 'date' });
  const birthDate = birthDateFieldsSchema.safeParse(draft.birthDateFields).data;
  const age = birthDate ? calculateAge(birthDate, currentDate) : PROFILE_LIMITS.minAge;
  const prefs = draft.prefs ?? getDefaultPreferences(age);

  return { draft, updateDraft, currentDate, birthDate, prefs };
}
