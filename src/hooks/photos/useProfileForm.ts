import {
  bioSchema,
  genderSchema,
  identityBadgeIdsSchema,
  nameSchema,
  seekingSchema,
} from '@daylit/domain/profile/profileSchemas';
import { isEqual, pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { z } from 'zod';
import { useOwnUser, useSaveProfile } from '../useAccount';

const formSchema = z.object({
  name: nameSchema,
  bio: bioSchema,
  gender: genderSchema,
  seeking: seekingSchema,
  identityBadgeIds: identityBadgeIdsSchema,
});
type FormValues = z.infer<typeof formSchema>;

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm() {
  const saveProfile = useSaveProfile();
  const [initialValues] = useState<FormValues>(pick(useOwnUser(), formSchema.keyof().options));
  const [values, setValues] = useState(initialValues);
  const [status, setStatus] = useState<'editing' | 'invalid' | 'saved'>('editing');
  const parsed = formSchema.safeParse(values);
  const issues = parsed.error?.issues ?? [];

  /** Saves the changed fields, or returns the name of the first invalid field. */
  function submitForm(): PropertyKey | undefined {
    setStatus(parsed.success ? 'saved' : 'invalid');
    if (!parsed.success) return issues[0]?.path[0];
    const changes = pickBy(parsed.data, (value, field) => !isEqual(value, initialValues[field]));
    if (Object.keys(changes).length > 0) saveProfile(changes);
    return undefined;
  }

  return {
    values,
    isSaved: status === 'saved',
    hasUnsavedChanges: status !== 'saved' && !isEqual(values, initialValues),
    changeValues: (changes: Partial<FormValues>) =>
      setValues((currentValues) => ({ ...currentValues, ...changes })),
    getFieldError: (field: keyof FormValues) =>
      status === 'invalid' ? issues.find(({ path }) => path[0] === field)?.message : undefined,
    submitForm,
  };
}
