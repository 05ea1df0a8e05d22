import type { MemberCard } from '@daylit/domain/contract/cards';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/theme';
import { usePrefetchPhotos } from '../../hooks/photos/usePrefetchPhotos';
import { AlbumSection } from '../album/AlbumSection';
import { CardPhotos } from '../discover/CardPhotos';
import { CardSummary } from '../discover/CardSummary';
import {
  BioSection,
  EarnedLevelSection,
  IdentityBadgeSection,
  RankingReasonSection,
} from './ProfileSections';

const PHOTO_HEIGHT_FRACTION = 0.58;

type ProfileDetailsProps = {
  card: MemberCard;
  hasAlbumAccess: boolean | undefined;
  showsReasons: boolean;
};

export function ProfileDetails({ card, hasAlbumAccess, showsReasons }: ProfileDetailsProps) {
  const { height } = useWindowDimensions();
  usePrefetchPhotos(card.photos);
  return (
    <View style={styles.details}>
      <View style={[styles.photos, { height: height * PHOTO_HEIGHT_FRACTION }]}>
        <CardPhotos card={card}>
          <CardSummary card={card} variant="profile" />
        </CardPhotos>
      </View>
      <BioSection card={card} />
      <IdentityBadgeSection card={card} />
      <EarnedLevelSection card={card} />
      {showsReasons && <RankingReasonSection card={card} />}
      {hasAlbumAccess !== undefined && (
        <AlbumSection userId={card.id} name={card.name} isUnlocked={hasAlbumAccess} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xxl },
  photos: { marginHorizontal: spacing.md - spacing.gutter },
});
