import type { Balance, Boost, Entitlement } from '@daylit/domain/model/billing';
import type { EarnedBadge } from '@daylit/domain/model/earnedBadges';
import type { FreshPhoto, Upload } from '@daylit/domain/model/photos';
import type { EditableProfile, User } from '@daylit/domain/model/user';
import { Refusal } from '@daylit/domain/refusal';
import { mapKeys, pick, sortBy } from 'es-toolkit';
import { doc, limit, orderBy, query, updateDoc, where, type Firestore } from 'firebase/firestore';
import { getCollection, isPermissionDenied, watchDocument, watchQuery } from './firestoreWatch';
import type { Unsubscribe } from './ports';

/** The signed-in member's own documents. */
export interface AccountDocuments {
  user: User | null;
  balance: Balance | null;
  entitlement: Entitlement | null;
  /** Live and expired photos, in display order. */
  freshPhotos: FreshPhoto[];
  uploads: Upload[];
  earnedBadges: EarnedBadge[];
  latestBoost: Boost | null;
}

export function watchAccountDocuments(
  firestore: Firestore,
  userId: string,
  onChange: (documents: Partial<AccountDocuments>) => void,
): Unsubscribe {
  const subscriptions = [
    watchDocument(doc(getCollection<User>(firestore, 'users'), userId), (user) =>
      onChange({ user }),
    ),
    watchDocument(doc(getCollection<Balance>(firestore, 'balances'), userId), (balance) =>
      onChange({ balance }),
    ),
    watchDocument(
      doc(getCollection<Entitlement>(firestore, 'entitlements'), userId),
      (entitlement) => onChange({ entitlement }),
    ),
    watchQuery(
      query(
        getCollection<FreshPhoto>(firestore, 'freshPhotos'),
        where('userId', '==', userId),
        where('state', 'in', ['live', 'expired']),
      ),
      (photos) => onChange({ freshPhotos: sortBy(photos, ['order', 'id']) }),
    ),
    watchQuery(
      query(getCollection<Upload>(firestore, 'uploads'), where('userId', '==', userId)),
      (uploads) => onChange({ uploads: sortBy(uploads, ['order', 'id']) }),
    ),
    watchQuery(
      query(getCollection<EarnedBadge>(firestore, 'earnedBadges'), where('userId', '==', userId)),
      (earnedBadges) => onChange({ earnedBadges }),
    ),
    watchQuery(
      query(
        getCollection<Boost>(firestore, 'boosts'),
        where('userId', '==', userId),
        orderBy('endsAt', 'desc'),
        limit(1),
      ),
      ([boost]) => onChange({ latestBoost: boost ?? null }),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export async function writeProfileChanges(
  firestore: Firestore,
  userId: string,
  { prefs, ...fields }: Partial<EditableProfile>,
): Promise<void> {
  // Field paths leave `prefs.hard`, which only the server writes, untouched.
  const prefsFields =
    prefs &&
    mapKeys(
      pick(prefs, ['ageMin', 'ageMax', 'distanceKm', 'badgeIds']),
      (_, key) => `prefs.${key}`,
    );
  try {
    await updateDoc(doc(firestore, 'users', userId), { ...fields, ...prefsFields });
  } catch (error) {
    throw isPermissionDenied(error) ? new Refusal('changeRejected') : error;
  }
}
