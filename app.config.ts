import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withGradleProperties,
} from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';
import crashlytics from './crashlytics.config.cjs';

const APPLICATION_ID = 'app.latvus';
const FOREST_GREEN = '#1B5E20';

// Android's default of 6 MB holds about 2,000 compartments.
const ASYNC_STORAGE_SIZE_MB = '2048';

// iCloud backups omit AsyncStorage, so restored tiles and photos would take space and belong to no record.
const BACKUP_EXCLUSION_SWIFT = `    var accountsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("accounts", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: accountsUrl, withIntermediateDirectories: true)
    try? accountsUrl.setResourceValues(resourceValues)`;

const permissionTexts = englishTexts.ios;

const config: ExpoConfig = {
  name: 'Latvus',
  slug: 'latvus',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  // RootNavigator holds phones in portrait. A lock here would hold Android tablets too.
  orientation: 'default',
  icon: './assets/images/icon.png',
  primaryColor: FOREST_GREEN,
  locales: { en: './assets/locales/en.json', fi: './assets/locales/fi.json', sv: './assets/locales/sv.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    googleServicesFile: crashlytics.isEnabled ? crashlytics.serviceFiles.ios : undefined,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: FOREST_GREEN },
    googleServicesFile: crashlytics.isEnabled ? crashlytics.serviceFiles.android : undefined,
    // The first keeps GPS tags in picked photos. The location task persists its job, which crashes without the second.
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION', 'android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'fi', 'sv'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/adaptive-icon.png', imageWidth: 240, backgroundColor: FOREST_GREEN },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The App Store requires this text of every binary that links CoreMotion, as expo-location does.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // An app built with Xcode 27 stops at launch without the scene life cycle.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(crashlytics.isEnabled && { useFrameworks: 'dynamic' }) } },
    ],
    ...(crashlytics.isEnabled ? crashlytics.packageNames : []),
  ],
  extra: { isCrashlyticsEnabled: crashlytics.isEnabled },
};

const withStorageSize: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_SIZE_MB,
    );
    return gradleConfig;
  });

const withBackupExclusion: ConfigPlugin = (baseConfig) =>
  withAppDelegate(baseConfig, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      tag: 'latvus-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withBackupExclusion(withStorageSize(config));
