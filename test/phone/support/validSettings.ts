export const VALID_SETTINGS = {
  firebase: { apiKey: 'test-key', projectId: 'demo-daylit', appId: 'test-app' },
  functionsRegion: 'europe-west1',
  supportEmail: 'support@daylit.test',
  google: {
    webClientId: 'web.apps.googleusercontent.com',
    iosClientId: 'ios.apps.googleusercontent.com',
  },
  sentryDsn: null,
};
