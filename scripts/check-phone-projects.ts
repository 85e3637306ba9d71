// Generates the iOS and Android projects from a copy of the app's config, and checks their manifests.
import assert from 'node:assert/strict';
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from './expo-cli';
import { CACHE_DIRECTORY, REPOSITORY_DIRECTORY } from './repository-paths';

const PROJECT_DIRECTORY = join(CACHE_DIRECTORY, 'phone-projects');

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BILLING',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

/** The App Store requires a microphone text from every app that links WebRTC. */
const EXPECTED_IOS_USAGES = [
  'Camera',
  'LocalNetwork',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
];

function readProjectFile(path: string): Promise<string> {
  return readFile(join(PROJECT_DIRECTORY, path), 'utf8');
}

function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

async function checkAndroidProject(): Promise<void> {
  const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    listCaptures(
      manifest,
      /<uses-permission android:name="[\w.]+\.(\w+)"(?! tools:node="remove")/g,
    ),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /android:scheme="tuckloft"/);
  assert.match(manifest, /android:usesCleartextTraffic="true"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(await readProjectFile('android/app/build.gradle'), /applicationId 'app\.tuckloft'/);
}

async function checkIosProject(): Promise<void> {
  const infoPlist = await readProjectFile('ios/Tuckloft/Info.plist');
  assert.deepEqual(listCaptures(infoPlist, /<key>NS(\w+)UsageDescription</g), EXPECTED_IOS_USAGES);
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/, 'a permission has its default text');
  for (const value of ['tuckloft', 'processing', 'com.expo.modules.backgroundtask.processing']) {
    assert(infoPlist.includes(`<string>${value}</string>`), `Info.plist lacks ${value}`);
  }
  assert.doesNotMatch(await readProjectFile('ios/Tuckloft/Tuckloft.entitlements'), /<key>/);
}

await rm(PROJECT_DIRECTORY, { recursive: true, force: true });
for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  await cp(join(REPOSITORY_DIRECTORY, 'app', name), join(PROJECT_DIRECTORY, name), {
    recursive: true,
  });
}
// Prebuild reads the icons relative to the working directory.
process.chdir(PROJECT_DIRECTORY);
await runExpo(['prebuild', '--no-install']);
await checkAndroidProject();
await checkIosProject();
// The copy has the app's package name, which Metro would find twice.
process.chdir(REPOSITORY_DIRECTORY);
await rm(PROJECT_DIRECTORY, { recursive: true });
console.log('ios, android: ids, link scheme, background modes and permissions are as expected');
