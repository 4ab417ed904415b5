const { existsSync } = require('node:fs');
const { join } = require('node:path');

const serviceFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };

// The one switch for the config plugins, for autolinking and, through `extra`, for the calls in the app.
module.exports = {
  serviceFiles,
  isEnabled: Object.values(serviceFiles).every((path) => existsSync(join(module.path, path))),
  packageNames: ['@react-native-firebase/app', '@react-native-firebase/crashlytics'],
};
