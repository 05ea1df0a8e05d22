import { createBalance } from '@daylit/domain/discovery/swipeCharge';
import { getLocalDate, isTimeZone } from '@daylit/domain/localDate';
import { findBirthDateRefusal } from '@daylit/domain/profile/age';
import { Refusal } from '@daylit/domain/refusal';
import { pick } from 'es-toolkit';
import type { AccountContext } from '../core/context';
import { readDocuments } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOptimistically } from '../core/optimisticCommit';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { getPendingDeletions } from '../privacy/pendingDeletions';
import { applyRetainedSanctions } from '../safety/deletedMembers';
import { requireVerifiedAccount } from '../signIn/authAccounts';
import { resolveLocation } from './location';

/** An existing profile is left unchanged, which keeps its birth date fixed. */
export async function createProfile(context: AccountContext, input: ParsedInput<'createProfile'>) {
  const { collections, userId, now } = context;
  const timeZone = isTimeZone(input.timeZone) ? input.timeZone : 'UTC';
  const localDate = getLocalDate(now, timeZone);
  const birthDateRefusal = findBirthDateRefusal(input.birthDate, localDate);
  if (birthDateRefusal) throw new Refusal(birthDateRefusal);
  const locationFields = await resolveLocation(input.location);

  await commitOptimistically(context, async (batch) => {
    const userRef = collections.users.doc(userId);
    const [user, deletion] = await readDocuments(context, [
      userRef,
      getPendingDeletions(context).doc(userId),
    ]);
    if (deletion.exists) throw new Refusal('deletionPending');
    if (user.exists) return;
    await requireVerifiedAccount(context, userId);
    batch.create(userRef, {
      id: userId,
      ...pick(input, ['name', 'bio', 'birthDate', 'gender', 'seeking', 'identityBadgeIds']),
      prefs: { ...input.prefs, hard: false },
      notifications: {
        match: true,
        message: true,
        game: true,
        superLike: true,
        photoReminder: true,
      },
      ...locationFields,
      manualCitySetAt: input.location.source === 'city' ? now : null,
      travelLocation: null,
      travelCityName: null,
      incognito: false,
      status: 'active',
      timeZone,
      activeDates: [localDate],
      standardsAcceptedAt: now,
      onboardedAt: null,
      lastActiveAt: now,
      createdAt: now,
    });
    batch.create(collections.balances.doc(userId), createBalance(userId, timeZone, now));
  });
  await applyRetainedSanctions(context, userId);
  await syncMemberIndex(context, userId);
  return {};
}
