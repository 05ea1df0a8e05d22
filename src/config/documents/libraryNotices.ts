export interface LibraryNotice {
  packageNames: string[];
  copyright: string;
}

/** The direct dependencies bundled into the app, by SPDX license id. */
export const LIBRARY_NOTICES = {
  MIT: [
    { packageNames: ['react', 'react-native'], copyright: 'Meta Platforms, Inc. and affiliates' },
    {
      packageNames: [
        '@react-native-async-storage/async-storage',
        '@react-native-community/netinfo',
        'react-native-image-picker',
      ],
      copyright: '2015-present Facebook, Inc.',
    },
    { packageNames: ['@react-native-community/blur'], copyright: '2022 React Native Community' },
    { packageNames: ['@react-native-google-signin/google-signin'], copyright: '2015 Apptailor' },
    { packageNames: ['@react-native-vector-icons/fontawesome6'], copyright: '2015 Joel Arvidsson' },
    {
      packageNames: [
        '@react-navigation/native',
        '@react-navigation/native-stack',
        '@react-navigation/bottom-tabs',
      ],
      copyright: '2017 React Navigation Contributors',
    },
    { packageNames: ['@reduxjs/toolkit'], copyright: '2018 Mark Erikson' },
    { packageNames: ['@sentry/react-native'], copyright: '2017-2024 Sentry' },
    { packageNames: ['fflate'], copyright: '2026 Arjun Barrett' },
    { packageNames: ['date-fns'], copyright: '2021 Sasha Koss and Lesha Koss' },
    { packageNames: ['@date-fns/tz'], copyright: '2024 Sasha Koss' },
    { packageNames: ['es-toolkit'], copyright: '2024 Viva Republica, Inc.' },
    {
      packageNames: ['expo', 'expo-file-system', 'expo-image', 'expo-sharing'],
      copyright: '2015-present 650 Industries, Inc.',
    },
    { packageNames: ['geofire-common'], copyright: 'Firebase' },
    { packageNames: ['libphonenumber-js'], copyright: '2016 @catamphetamine' },
    { packageNames: ['ngeohash'], copyright: 'Ning Sun' },
    { packageNames: ['obscenity'], copyright: '2025 Joseph Liu' },
    { packageNames: ['prop-types'], copyright: '2013-present Facebook, Inc.' },
    { packageNames: ['react-error-boundary'], copyright: '2020 Brian Vaughn' },
    { packageNames: ['react-native-geolocation-service'], copyright: '2018 Iftekhar Rifat' },
    {
      packageNames: ['react-native-gesture-handler', 'react-native-reanimated'],
      copyright: '2016 Software Mansion',
    },
    { packageNames: ['react-native-haptic-feedback'], copyright: '2018 Michael Kuczera' },
    { packageNames: ['react-native-linear-gradient'], copyright: '2016 React Native Community' },
    { packageNames: ['react-native-nitro-modules'], copyright: '2024 Marc Rousavy' },
    {
      packageNames: ['react-native-nitro-image', 'react-native-vision-camera'],
      copyright: 'Marc Rousavy',
    },
    { packageNames: ['react-native-passkey'], copyright: '2022 mtrx0' },
    { packageNames: ['react-native-safe-area-context'], copyright: '2019 Th3rd Wave' },
    { packageNames: ['react-native-screens'], copyright: '2018 Software Mansion' },
    { packageNames: ['react-native-sortables'], copyright: 'Mateusz Łopaciński' },
    { packageNames: ['react-native-svg'], copyright: '2015-2016 Horcrux' },
    { packageNames: ['react-native-worklets'], copyright: 'Software Mansion' },
    { packageNames: ['react-redux'], copyright: '2015-present Dan Abramov' },
    { packageNames: ['zod'], copyright: '2025 Colin McDonnell' },
  ],
  'Apache-2.0': [
    { packageNames: ['firebase'], copyright: 'Google LLC' },
    {
      packageNames: ['@invertase/react-native-apple-authentication', '@notifee/react-native'],
      copyright: '2016-present Invertase Limited and contributors',
    },
  ],
} satisfies Record<string, LibraryNotice[]>;
