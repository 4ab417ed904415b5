import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LANGUAGES } from '@latvus/domain/i18n/i18n.ts';

import { PROJECT_DIRECTORY, resolveModulePath, runExpo } from './expoCli.ts';

const CONFIGURATION_PATHS = [
  'package.json',
  'app.config.ts',
  'crashlytics.config.cjs',
  'react-native.config.ts',
  'assets',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_USAGES = ['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'];

async function copyProject(directory: string, hasCrashlytics: boolean): Promise<void> {
  for (const path of CONFIGURATION_PATHS)
    await cp(join(PROJECT_DIRECTORY, path), join(directory, path), { recursive: true });
  await symlink(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'), 'junction');
  if (!hasCrashlytics) return;
  await writeFile(join(directory, 'google-services.json'), '{}');
  await writeFile(join(directory, 'GoogleService-Info.plist'), '<plist version="1.0"><dict/></plist>');
}

function listLinkedPackages(directory: string, platform: string): string[] {
  const cliArguments = [
    resolveModulePath('expo/bin/autolinking'),
    'react-native-config',
    '--platform',
    platform,
    '--json',
  ];
  return Object.keys(
    JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: directory, encoding: 'utf8' })).dependencies,
  );
}

/** Generates the native projects in a copy of the configuration, so that the working tree stays unchanged. */
export async function checkPrebuild(directory: string, hasCrashlytics: boolean): Promise<void> {
  await copyProject(directory, hasCrashlytics);
  await runExpo(['prebuild', directory, '--no-install', '--template', resolveModulePath('expo/template.tgz')]);
  const readOutput = (path: string): Promise<string> => readFile(join(directory, path), 'utf8');

  const manifest = await readOutput('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"(?![^>]*"remove")/g)];
  assert.deepEqual(permissions.map(([, name]) => name).sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:screenOrientation="unspecified"/);
  assert.match(await readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d{4}$/m);

  const infoPlist = await readOutput('ios/Latvus/Info.plist');
  const usages = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)];
  assert.deepEqual(usages.map(([, name]) => name).sort(), EXPECTED_IOS_USAGES);
  for (const [, , text] of usages) assert.match(text, /^Latvus /);
  for (const language of LANGUAGES) {
    const texts = await readOutput(`ios/Latvus/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const name of EXPECTED_IOS_USAGES)
      assert.ok(texts.includes(`NS${name}UsageDescription`), `${language} lacks ${name}`);
  }
  assert.match(infoPlist, /~ipad<\/key>\s*<array>(\s*<string>UIInterfaceOrientation\w+<\/string>){4}/);
  assert.match(infoPlist, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  for (const mode of ['location', 'processing'])
    assert.ok(infoPlist.includes(`<string>${mode}</string>`), `UIBackgroundModes lacks ${mode}`);

  assert.equal(
    (await readOutput('android/app/build.gradle')).includes('com.google.firebase.crashlytics'),
    hasCrashlytics,
  );
  const appDelegate = await readOutput('ios/Latvus/AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.match(appDelegate, /isExcludedFromBackup = true/);
  assert.equal(appDelegate.includes('FirebaseApp.configure()'), hasCrashlytics);
  for (const platform of ['android', 'ios']) {
    const packageNames = listLinkedPackages(directory, platform);
    assert.ok(packageNames.includes('@maplibre/maplibre-react-native'), `MapLibre is not linked on ${platform}`);
    assert.equal(packageNames.includes('@react-native-firebase/crashlytics'), hasCrashlytics);
  }
}
