import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import { formatDays } from '../../config/documents/documentContent';
import { spacing } from '../../config/theme';
import { useProviderSignIn } from '../../hooks/signIn/useProviderSignIn';
import type { RootScreenProps } from '../../navigation/routeParams';
import { LegalNotice } from './LegalNotice';
import { PortraitFan } from './PortraitFan';
import { ProviderButton } from './ProviderButton';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { apple, google, passkey, error } = useProviderSignIn();
  return (
    <Screen scroll contentStyle={styles.content}>
      <PortraitFan />
      <View style={styles.group}>
        <Wordmark />
        <AppText variant="hero">{'Meet people as\nthey are today'}</AppText>
        <AppText tone="secondary">
          {`Every photo is taken here, unfiltered and dated. After ${formatDays(PHOTO_LIMITS.lifetimeMs)}, you take a new one.`}
        </AppText>
      </View>
      <View style={styles.group}>
        {error ? <Banner tone="error" text={error} /> : null}
        <Button
          label="Continue with e-mail"
          icon="envelope"
          size="medium"
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        {apple && <ProviderButton provider="apple" {...apple} />}
        {google && <ProviderButton provider="google" {...google} />}
        <View style={styles.otherMethods}>
          <Button
            label="Phone"
            accessibilityLabel="Continue with phone"
            icon="phone"
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('PhoneSignIn')}
            style={styles.otherMethod}
          />
          {passkey && (
            <Button
              label="Passkey"
              accessibilityLabel="Use a passkey"
              icon="key"
              variant="secondary"
              size="medium"
              style={styles.otherMethod}
              {...passkey}
            />
          )}
        </View>
        <LegalNotice />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.lg },
  group: { gap: spacing.sm },
  otherMethods: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  otherMethod: { flexGrow: 1, minWidth: '45%' },
});
