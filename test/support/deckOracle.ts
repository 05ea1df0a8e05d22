import type { Boost, Entitlement } from '@daylit/domain/model/billing';
import type { EarnedBadge } from '@daylit/domain/model/earnedBadges';
import type { Swipe } from '@daylit/domain/model/matching';
import type { FreshPhoto } from '@daylit/domain/model/photos';
import type { Block } from '@daylit/domain/model/safety';
import type { Position, User } from '@daylit/domain/model/user';
import { groupBy, keyBy, orderBy, sumBy } from 'es-toolkit';

// A second, brute-force statement of the Discover rules. It imports no logic and no constant from
// the product, so that a fault there cannot hide itself.

const DAY = 86_400_000;

export interface SourceCollections {
  users: User[];
  freshPhotos: FreshPhoto[];
  earnedBadges: EarnedBadge[];
  entitlements: Entitlement[];
  boosts: Boost[];
  swipes: Swipe[];
  blocks: Block[];
}

/** The ids of everyone whom `viewer` may be dealt, best first. */
export function rankByBruteForce(source: SourceCollections, viewer: User, now: number): string[] {
  const photos = groupBy(source.freshPhotos, (photo) => photo.userId);
  const earnedBadges = groupBy(source.earnedBadges, (badge) => badge.userId);
  const boosts = groupBy(source.boosts, (boost) => boost.userId);
  const entitlements = keyBy(source.entitlements, (entitlement) => entitlement.userId);
  const swipes = keyBy(
    source.swipes.filter((swipe) => !swipe.rewound),
    (swipe) => swipe.id,
  );
  const blocks = new Set(source.blocks.map((block) => `${block.blockerId}_${block.blockedId}`));

  function isSubscriber(user: User) {
    const entitlement = entitlements[user.id];
    return entitlement !== undefined && entitlement.subscribed && entitlement.expiresAt > now;
  }

  function getPosition(user: User) {
    return user.travelLocation && isSubscriber(user) ? user.travelLocation : user.location;
  }

  const { prefs } = viewer;
  const rows = source.users.flatMap((user) => {
    const receivedKind = swipes[`${user.id}_${viewer.id}`]?.kind ?? 'pass';
    if (user.id === viewer.id || user.status !== 'active') return [];
    if (swipes[`${viewer.id}_${user.id}`]) return [];
    if (blocks.has(`${viewer.id}_${user.id}`) || blocks.has(`${user.id}_${viewer.id}`)) return [];
    if (user.incognito && receivedKind === 'pass') return [];
    if (!photos[user.id]?.some((photo) => photo.state === 'live' && photo.expiresAt > now))
      return [];
    if (!viewer.seeking.includes(user.gender) || !user.seeking.includes(viewer.gender)) return [];

    const km = calculateGreatCircleKm(getPosition(viewer), getPosition(user));
    if (receivedKind !== 'super' && Math.round(km) > Math.max(160, prefs.distanceKm)) return [];

    const age = calculateUtcAge(user.birthDate, now);
    const yearsOutside = Math.max(prefs.ageMin - age, age - prefs.ageMax, 0);
    const missesBadges =
      prefs.badgeIds.length > 0 &&
      prefs.badgeIds.every((id) => !user.identityBadgeIds.includes(id));
    const missesPreference = yearsOutside > 0 || missesBadges || Math.round(km) > prefs.distanceKm;
    if (prefs.hard && isSubscriber(viewer) && missesPreference) return [];

    const sharedCount = user.identityBadgeIds.filter((id) =>
      viewer.identityBadgeIds.includes(id),
    ).length;
    const levels = sumBy(earnedBadges[user.id] ?? [], (badge) =>
      badge.revokedAt ? 0 : badge.level,
    );
    const isBoosted = boosts[user.id]?.some((boost) => boost.startsAt <= now && now < boost.endsAt);
    const idleDays = (now - user.lastActiveAt) / DAY;
    const score =
      (1 / (1 + km / prefs.distanceKm)) *
      (1 + 0.15 * sharedCount) *
      (1 + 0.1 * levels) *
      (isBoosted ? 3 : 1) *
      (idleDays <= 1 ? 1 : idleDays <= 7 ? 0.7 : 0.3) *
      (1 / (1 + yearsOutside)) *
      (missesBadges ? 0.5 : 1);
    return [{ id: user.id, isSuperLiker: receivedKind === 'super', score }];
  });

  return orderBy(rows, ['isSuperLiker', 'score', 'id'], ['desc', 'desc', 'asc']).map(
    ({ id }) => id,
  );
}

function calculateGreatCircleKm(from: Position, to: Position): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * 6371 * Math.asin(Math.sqrt(haversine));
}

function calculateUtcAge(birthDate: string, now: number): number {
  const toNumber = (date: string) => Number(date.slice(0, 10).replaceAll('-', ''));
  return Math.floor((toNumber(new Date(now).toISOString()) - toNumber(birthDate)) / 10_000);
}
