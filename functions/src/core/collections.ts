import type { StoredCard } from '@daylit/domain/discovery/storedCard';
import type { Balance, Boost, Entitlement } from '@daylit/domain/model/billing';
import type { EarnedBadge } from '@daylit/domain/model/earnedBadges';
import type { Match, Swipe } from '@daylit/domain/model/matching';
import type { FreshPhoto, Upload } from '@daylit/domain/model/photos';
import type { Block, Role } from '@daylit/domain/model/safety';
import type { User } from '@daylit/domain/model/user';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** The cast is safe because every write is typed on the server or validated by the rules. */
export function getCollection<Model>(firestore: Firestore, name: string) {
  return firestore.collection(name) as CollectionReference<Model>;
}

/** Collections that several subjects share. A subject declares its private ones itself. */
export function createCollections(firestore: Firestore) {
  return {
    users: getCollection<User>(firestore, 'users'),
    freshPhotos: getCollection<FreshPhoto>(firestore, 'freshPhotos'),
    uploads: getCollection<Upload>(firestore, 'uploads'),
    swipes: getCollection<Swipe>(firestore, 'swipes'),
    matches: getCollection<Match>(firestore, 'matches'),
    balances: getCollection<Balance>(firestore, 'balances'),
    boosts: getCollection<Boost>(firestore, 'boosts'),
    entitlements: getCollection<Entitlement>(firestore, 'entitlements'),
    earnedBadges: getCollection<EarnedBadge>(firestore, 'earnedBadges'),
    blocks: getCollection<Block>(firestore, 'blocks'),
    roles: getCollection<Role>(firestore, 'roles'),
    cards: getCollection<StoredCard>(firestore, 'cards'),
  };
}
