import { hashString } from '@daylit/domain/catalog/hashString';
import type { IdentityBadgeId } from '@daylit/domain/catalog/identityBadges';
import { uniq } from 'es-toolkit';
import type { SceneId } from '../portraits/createSceneSvg';
import type { MemberHistory } from './memberHistory';
import type { SeedMember } from './seedMembers';

const KM_PER_DEGREE = 111;
const MAX_OFFSET_KM = 9;

const SCENE_BY_BADGE: Partial<Record<IdentityBadgeId, SceneId>> = {
  outdoorsy: 'hills',
  seaLover: 'sea',
  bookworm: 'books',
  earlyBird: 'coffee',
  calm: 'coffee',
  nightOwl: 'nightCity',
  traveler: 'tram',
  plantParent: 'plant',
  adventurous: 'camping',
  musicLover: 'record',
  catPerson: 'cat',
  sporty: 'bicycle',
  homeCook: 'cooking',
};

/** A repeatable integer from `min` to `max` inclusive, independent for each member and trait. */
function getTraitValue(member: SeedMember, trait: string, min: number, max: number): number {
  return min + (hashString(`${member.id}:${trait}`) % (max - min + 1));
}

/** North and west of the center, which keeps Lisbon's and Tokyo's members out of the water. */
export function getHomePosition(member: SeedMember) {
  return {
    lat: member.city.lat + getTraitValue(member, 'north', -1, MAX_OFFSET_KM) / KM_PER_DEGREE,
    lng: member.city.lng - getTraitValue(member, 'west', -1, MAX_OFFSET_KM) / KM_PER_DEGREE,
  };
}

export function getPhotoAgesInDays(member: SeedMember): number[] {
  return [
    getTraitValue(member, 'newestPhoto', 0, 14),
    getTraitValue(member, 'middlePhoto', 15, 45),
    getTraitValue(member, 'oldestPhoto', 46, 80),
  ].slice(0, Math.max(1, getTraitValue(member, 'photoCount', 0, 3)));
}

export function getAlbumScenes(member: SeedMember): SceneId[] {
  const scenes = uniq(member.identityBadgeIds.flatMap((id) => SCENE_BY_BADGE[id] ?? []));
  return scenes.slice(0, getTraitValue(member, 'uploadCount', 0, 2));
}

export function getHistory(member: SeedMember): MemberHistory {
  const isRegular = getTraitValue(member, 'regular', 0, 3) > 0;
  const getLevel = (trait: string, min: number) =>
    Math.max(0, getTraitValue(member, trait, min, 2));
  return {
    idleDays: isRegular ? 0 : getTraitValue(member, 'idleDays', 3, 12),
    earnedLevels: {
      active: isRegular ? getLevel('active', -2) : 0,
      respectful: getLevel('respectful', -1),
      engaged: isRegular ? getLevel('engaged', -4) : 0,
    },
  };
}

/** True for about five members in six. */
export function returnsLikes(member: SeedMember): boolean {
  return getTraitValue(member, 'returnsLikes', 0, 5) > 0;
}
