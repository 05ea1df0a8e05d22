import type { IdentityBadgeId } from '@daylit/domain/catalog/identityBadges';
import type { Gender } from '@daylit/domain/model/user';
import type { Appearance } from '../../portraits/portraitOptions';

/** A fictional member. `name` must be unique, because the user id is derived from it. */
export interface Persona {
  name: string;
  gender: Gender;
  age: number;
  seeking: Gender[];
  identityBadgeIds: IdentityBadgeId[];
  appearance: Appearance;
  bio: string;
  /** The answer to a match's first message. */
  reply: string;
}
