import type { discoveryOperations } from '@daylit/domain/contract/discovery';
import type { HandlerTable } from '../core/handlerTypes';
import { acknowledgeMatch } from '../matches/acknowledgeMatch';
import { unmatchMember } from '../matches/endMatch';
import { rewindSwipe } from '../matches/rewindSwipe';
import { sendSwipe } from '../matches/sendSwipe';
import { getDeck } from './getDeck';
import { getProfile } from './getProfile';
import { countLikedYou, listLikedYou } from './likedYou';

export const discoveryHandlers: HandlerTable<typeof discoveryOperations> = {
  getDeck,
  getProfile,
  sendSwipe,
  rewindSwipe,
  countLikedYou,
  listLikedYou,
  acknowledgeMatch,
  unmatchMember,
};
