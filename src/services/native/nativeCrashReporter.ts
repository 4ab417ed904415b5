import Constants from 'expo-constants';

import type { CrashReporter } from '../../types/deviceServices.ts';
import { redactError } from '../../utils/redactError.ts';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

function connectCrashlytics(): (error: Error) => void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The native module is linked only when it is enabled.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as Crashlytics;
  const crashlytics = getCrashlytics();
  // getCrashlytics installs a handler that would send the messages of uncaught errors.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
  return (error) => recordError(crashlytics, error);
}

function runSilently<Result>(operation: () => Result): Result | undefined {
  try {
    return operation();
  } catch {
    return undefined;
  }
}

export function createNativeCrashReporter(): CrashReporter {
  const sendError = Constants.expoConfig?.extra?.isCrashlyticsEnabled ? runSilently(connectCrashlytics) : undefined;
  return { recordError: (error) => runSilently(() => sendError?.(redactError(error))) };
}
