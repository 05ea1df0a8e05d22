import { createBalance } from '@daylit/domain/discovery/swipeCharge';
import { snapPosition } from '@daylit/domain/geo/position';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { getLocalDate, isTimeZone } from '@daylit/domain/localDate';
import { calculateAge } from '@daylit/domain/profile/age';
import { Refusal } from '@daylit/domain/refusal';
import { pick } from 'es-toolkit';
import type { AccountContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOptimistically } from '../core/optimisticCommit';
import { syncMemberIndex } from '../discovery/syncMemberIndex';

export async function createProfile(context: AccountContext, input: ParsedInput<'createProfile'>) {
  const { collections, userId, now } = context;
  const timeZone = isTimeZone(input.timeZone) ? input.timeZone : 'UTC';
  const localDate = getLocalDate(now, timeZone);
  if (calculateAge(input.birthDate, localDate) < PROFILE_LIMITS.minAge) {
    throw new Refusal('underage');
  }

  await commitOptimistically(context, async (batch) => {
    const userRef = collections.users.doc(userId);
    if ((await userRef.get()).exists) return;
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
      location: snapPosition(input.location.lat, input.location.lng),
      locationSource: input.location.source,
      cityName: '',
      manualCitySetAt: null,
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
  await syncMemberIndex(context, userId);
  return {};
}
