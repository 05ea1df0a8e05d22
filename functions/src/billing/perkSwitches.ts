import type { User } from '@daylit/domain/model/user';
import type { UpdateData } from 'firebase-admin/firestore';
import { findCity } from '../accounts/cities';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { syncMemberIndex } from '../discovery/syncMemberIndex';
import { requireSubscription } from './subscriptionCheck';

export async function setHardFilters(
  context: MemberContext,
  { enabled }: ParsedInput<'setHardFilters'>,
) {
  if (enabled) await requireSubscription(context);
  await context.collections.users.doc(context.userId).update({ 'prefs.hard': enabled });
  return {};
}

export async function setIncognito(
  context: MemberContext,
  { enabled }: ParsedInput<'setIncognito'>,
) {
  if (enabled) await requireSubscription(context);
  return updateIndexedFields(context, { incognito: enabled });
}

export async function startTravel(context: MemberContext, { cityId }: ParsedInput<'startTravel'>) {
  await requireSubscription(context);
  const city = await findCity(cityId);
  return updateIndexedFields(context, { travelLocation: city.position, travelCityName: city.name });
}

export function endTravel(context: MemberContext) {
  return updateIndexedFields(context, { travelLocation: null, travelCityName: null });
}

async function updateIndexedFields(context: MemberContext, changes: UpdateData<User>) {
  await context.collections.users.doc(context.userId).update(changes);
  await syncMemberIndex(context, context.userId);
  return {};
}
