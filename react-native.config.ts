import crashlytics from './crashlytics.config.cjs';

const unlinkedPackageNames = crashlytics.isEnabled ? [] : crashlytics.packageNames;

export default {
  dependencies: Object.fromEntries(
    unlinkedPackageNames.map((name) => [name, { platforms: { android: null, ios: null } }]),
  ),
};
