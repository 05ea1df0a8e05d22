import { getMemberAge } from '@daylit/domain/profile/age';
import { getUtcDate } from '@daylit/domain/time';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { PlusTag } from '../../components/PlusTag';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import { useOpenStore } from '../../hooks/plus/useOpenStore';
import { useIsSubscriber, useOwnUser } from '../../hooks/useAccount';
import { useMainPhoto } from '../../hooks/useMainPhoto';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerTime } from '../../hooks/useServerTime';

export function OwnProfileHeader() {
  const navigation = useRootNavigation();
  const openStore = useOpenStore();
  const user = useOwnUser();
  const mainPhoto = useMainPhoto();
  const isSubscriber = useIsSubscriber();
  const age = getMemberAge(user.birthDate, getUtcDate(useServerTime()));

  return (
    <View style={styles.header}>
      <View style={styles.identityRow}>
        <Avatar image={mainPhoto} size={sizes.avatar} />
        <Touchable onPress={() => navigation.navigate('EditProfile')} style={styles.identity}>
          <AppText variant="dialog" role="none" numberOfLines={2}>
            {user.name}, {age}
          </AppText>
          <View style={styles.wrappingRow}>
            <AppText variant="small" tone="secondary">
              {user.cityName}
            </AppText>
            <AppText variant="small" tone="accent">
              Edit profile
            </AppText>
          </View>
        </Touchable>
        <IconButton icon="bag-shopping" label="Store" onPress={() => openStore()} />
        <IconButton icon="gear" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
      <View style={styles.wrappingRow}>
        <PlusTag
          size="large"
          label={isSubscriber ? 'Plus member' : 'Get Plus'}
          onPress={() => navigation.navigate('Paywall')}
        />
        <Chip
          icon="eye"
          label="See my card"
          onPress={() => navigation.navigate('ProfileView', { userId: user.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.sm },
  identityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  identity: { flex: 1, marginLeft: spacing.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
