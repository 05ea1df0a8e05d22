import { accountOperations } from '@daylit/domain/contract/accounts';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { useState } from 'react';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';
import { useOperation } from '../useOperation';
import { useOnboardingDraft } from './useOnboardingDraft';

/** Accepts the community standards and creates the profile from the draft. */
export function useProfileSubmission() {
  const { draft, birthDate, prefs } = useOnboardingDraft();
  const { runOperation: createProfile, isPending } = useOperation('createProfile');
  const [error, setError] = useState<string>();

  async function submitProfile() {
    const parsed = accountOperations.createProfile.input.safeParse({
      ...draft,
      birthDate,
      prefs,
      location: draft.location?.choice,
      timeZone: getDeviceTimeZone(),
      acceptsStandards: true,
    });
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;
    const outcome = await createProfile(parsed.data);
    if (!outcome.ok) setError(describeRefusal(outcome.refusal));
  }

  return { submitProfile, isPending, error };
}
