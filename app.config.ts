import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.paddlingconditions';
const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;

const FONTS = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
];

const config: ExpoConfig = {
  name: 'Paddling Conditions',
  slug: 'paddling-conditions',
  version: '0.3.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Plain HTTP reaches only a server on the local network, as in development.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0073ad' },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      // The system's photo picker needs neither.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    ['expo-font', { fonts: FONTS.map((file) => `./node_modules/${file}`) }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: '#0073ad',
        dark: { image: './assets/adaptive-icon.png', backgroundColor: '#0b1622' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used to show paddling conditions, launches and rules near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Photos that you choose are added to your launch or hazard report, without their location.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    'expo-localization',
    // Without the scene life cycle, a build made with Xcode 27 stops at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withoutUrlCache.js',
  ],
};

export default config;
