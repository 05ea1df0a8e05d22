import type { LocationChoice } from '@daylit/domain/contract/accounts';
import { snapPosition } from '@daylit/domain/geo/position';
import type { User } from '@daylit/domain/model/user';
import { getManualCityState } from '@daylit/domain/profile/manualCity';
import { Refusal } from '@daylit/domain/refusal';
import { isEqual, pick } from 'es-toolkit';
import type { MemberContext } from '../core/context';
import { requireData } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { findCity, findNearestCityName } from './cities';

const LOCATION_FIELDS = ['location', 'locationSource', 'cityName'] as const;

export async function resolveLocation(
  choice: LocationChoice,
): Promise<Pick<User, (typeof LOCATION_FIELDS)[number]>> {
  if (choice.source === 'city') {
    const { name, position } = await findCity(choice.cityId);
    return { location: position, locationSource: 'city', cityName: name };
  }
  const location = snapPosition(choice.lat, choice.lng);
  return { location, locationSource: 'device', cityName: await findNearestCityName(location) };
}

/** A device position keeps `manualCitySetAt`, so alternating the source cannot skip the cooldown. */
function getNextManualCitySetAt(user: User, choice: LocationChoice, now: number): number | null {
  if (choice.source === 'device') return user.manualCitySetAt;
  const state = getManualCityState(user.manualCitySetAt, now);
  if (state.phase === 'locked') {
    throw new Refusal('cityChangeTooSoon', { retryAfterMs: state.remainingMs });
  }
  return state.phase === 'changeable' ? now : user.manualCitySetAt;
}

export async function setLocation(
  context: MemberContext,
  { location }: ParsedInput<'setLocation'>,
) {
  const fields = await resolveLocation(location);
  await commitOptimistically(context, async (batch) => {
    const snapshot = await context.collections.users.doc(context.userId).get();
    const user = requireData(snapshot);
    if (isEqual(pick(user, LOCATION_FIELDS), fields)) return;
    const manualCitySetAt = getNextManualCitySetAt(user, location, context.now);
    updateIfUnchanged(batch, snapshot, { ...fields, manualCitySetAt });
  });
  // The app sends only changes, so an unchanged location is a retry that may have missed this step.
  await syncMemberIndex(context, context.userId);
  return {};
}
