import { guessCallingCode, joinPhoneNumber } from '@daylit/domain/signIn/signInSchemas';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/theme';
import { useDestinationForm } from '../../hooks/signIn/useDestinationForm';
import { SignInPage } from './SignInPage';

export function PhoneSignInScreen() {
  const { submitAddress, isRequesting, error, dismissError } = useDestinationForm('phone');
  const [callingCode, setCallingCode] = useState(() =>
    guessCallingCode(new Intl.DateTimeFormat().resolvedOptions().locale),
  );
  const [typedNumber, setTypedNumber] = useState('');
  const submitForm = () => void submitAddress(joinPhoneNumber(callingCode, typedNumber));

  return (
    <SignInPage
      title="What’s your number?"
      subtitle="We’ll text you a code. Other members never see your number."
      action={{ label: 'Send code', busy: isRequesting, onPress: submitForm }}
    >
      <View style={styles.fields}>
        <TextField
          label="Country code"
          value={callingCode}
          onChange={dismissError}
          onChangeText={setCallingCode}
          inputMode="tel"
          selectTextOnFocus
          style={styles.callingCode}
        />
        <TextField
          label="Phone number"
          value={typedNumber}
          onChange={dismissError}
          onChangeText={setTypedNumber}
          onSubmitEditing={submitForm}
          autoFocus
          autoComplete="tel"
          inputMode="tel"
          style={styles.number}
        />
      </View>
      <FieldError message={error} />
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  callingCode: { flex: 1 },
  number: { flex: 2 },
});
