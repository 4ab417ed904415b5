import { expect, jest, test } from '@jest/globals';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createNativeCrashReporter } from './nativeCrashReporter.ts';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const error = new TypeError('Note by anna@example.com:\n  at the lake');

function createReporter(isCrashlyticsEnabled) {
  jest.resetAllMocks();
  Constants.expoConfig.extra = { isCrashlyticsEnabled };
  return createNativeCrashReporter();
}

test('with the switch off, Firebase is never called', () => {
  createReporter(false).recordError(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('caught and uncaught errors are sent with their stack frames and without their message', () => {
  const handleUncaughtError = jest.fn();
  ErrorUtils.setGlobalHandler(handleUncaughtError);
  createReporter(true).recordError(error);
  ErrorUtils.getGlobalHandler()(error, true);

  for (const { message, stack } of [recordError.mock.lastCall[1], handleUncaughtError.mock.lastCall[0]]) {
    expect(message).toBe('TypeError');
    expect(stack).toContain('nativeCrashReporter.test.ts');
    expect(stack).not.toMatch(/anna|lake/);
  }
});

test('a failure to send is ignored', () => {
  const reporter = createReporter(true);
  recordError.mockImplementation(() => {
    throw new Error('No Firebase App has been created');
  });
  expect(() => reporter.recordError(error)).not.toThrow();
  expect(recordError).toHaveBeenCalled();
});
