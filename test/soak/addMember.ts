import { IDENTITY_BADGES } from '@daylit/domain/catalog/identityBadges';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { POWER_UPS } from '@daylit/domain/model/billing';
import { GENDERS } from '@daylit/domain/model/user';
import { DAY_MS } from '@daylit/domain/time';
import { range, uniq, zip } from 'es-toolkit';
import { generateUserId } from '../../bench/discover/generateCity';
import type { SeededRandom } from '../../bench/support/seededRandom';
import { LISBON } from '../../dev/seed/cities';
import { writeMemberHistory } from '../../dev/seed/memberHistory';
import { createCreditLedger } from './creditLedger';
import type { Simulation } from './simulation';

const TIME_ZONES = ['Europe/Lisbon', 'America/Sao_Paulo', 'Asia/Tokyo'];
/** Wide enough to span several index cells and to exceed the default search radius. */
const REGION_SIZE_DEGREES = 2.5;

export function drawPosition({ drawFraction }: SeededRandom) {
  const drawOffset = () => (drawFraction() - 0.5) * REGION_SIZE_DEGREES;
  return { lat: LISBON.lat + drawOffset(), lng: LISBON.lng + drawOffset() };
}

export function drawProfile({ drawItem }: SeededRandom) {
  return {
    gender: drawItem(GENDERS),
    seeking: uniq(range(5).map(() => drawItem(GENDERS))),
    identityBadgeIds: uniq(range(4).map(() => drawItem(IDENTITY_BADGES).id)),
  };
}

export async function addMember(
  { server, members }: Simulation,
  random: SeededRandom,
  photoAgesInDays = [random.drawInteger(0, 10), random.drawInteger(30, 89)],
) {
  const { drawInteger, drawItem } = random;
  const timeZone = drawItem(TIME_ZONES);
  const { id, photoIds } = await server.createMember({
    ...drawProfile(random),
    id: generateUserId(random),
    age: drawInteger(20, 55),
    position: drawPosition(random),
    prefs: {
      ageMin: drawInteger(18, 30),
      ageMax: drawInteger(35, 60),
      distanceKm: drawItem([25, 100, 400]),
    },
    timeZone,
    photoAgesInDays,
  });
  const earnedLevels = {
    active: drawInteger(0, 1),
    respectful: drawItem([0, 0, 0, 1, 2]),
    engaged: 0,
  };
  await writeMemberHistory(server.context, id, timeZone, { idleDays: 0, earnedLevels });
  const creditCount = drawInteger(0, 2);
  await server.grantCredits(id, Object.fromEntries(POWER_UPS.map((name) => [name, creditCount])));

  const expiryTimes = photoAgesInDays.map(
    (ageInDays) => server.clock.getTime() - ageInDays * DAY_MS + PHOTO_LIMITS.lifetimeMs,
  );
  members.push({
    id,
    timeZone,
    isDeleted: false,
    ledger: createCreditLedger(creditCount, timeZone),
    photoExpiryById: new Map(zip(photoIds, expiryTimes)),
    uploadIds: new Set(),
    swipes: new Map(),
    gamesByPeerId: new Map(),
    unansweredGames: [],
    blockedIds: new Set(),
    hasOpenCase: false,
    upheldReportIds: [],
    replayableRequests: [],
  });
  // Members join concurrently, and a seed's draws must not depend on who finished first.
  members.sort((first, second) => first.id.localeCompare(second.id));
}
