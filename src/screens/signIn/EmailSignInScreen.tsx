import { useState } from 'react';
import { TextField } from '../../components/TextField';
import { useDestinationForm } from '../../hooks/signIn/useDestinationForm';
import { SignInPage } from './SignInPage';

export function EmailSignInScreen() {
  const { submitAddress, isRequesting, error, dismissError } = useDestinationForm('email');
  const [email, setEmail] = useState('');
  const submitForm = () => void submitAddress(email);

  return (
    <SignInPage
      title="What’s your e-mail?"
      subtitle="We’ll send you a code. New here or coming back, there’s no password."
      action={{ label: 'Send code', busy: isRequesting, onPress: submitForm }}
    >
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        hint="Other members never see it."
        value={email}
        error={error}
        onChange={dismissError}
        onChangeText={setEmail}
        onSubmitEditing={submitForm}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
      />
    </SignInPage>
  );
}
