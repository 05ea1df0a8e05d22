import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { GoogleSignIn } from '../services/ports';
import type { PhoneSettings } from './settings';

export function createGoogleSignIn(clientIds: NonNullable<PhoneSettings['google']>): GoogleSignIn {
  GoogleSignin.configure(clientIds);
  return {
    async requestCredential() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // Firebase holds the session. Ending Google's shows the account chooser again next time.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) throw new Error('Google returned no idToken: check google.webClientId');
      return { idToken };
    },
  };
}
