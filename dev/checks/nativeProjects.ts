import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { LANGUAGES } from '@/constants/enums';
import {
  copyPrebuildInputs,
  listLibraryManifestPaths,
  mergePermissionNames,
  readPermissions,
  runPrebuild,
} from '@/dev/checks/nativeProjectsPrebuild';

// Generates both native projects in a temporary directory and asserts on them. It needs no SDK.

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const EXTRACTION_RULES = `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`;
const INFO_PLIST = 'ios/Glowfile/Info.plist';
const ENTITLEMENTS = 'ios/Glowfile/Glowfile.entitlements';

const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'glowfile-prebuild-'));

function resolveProjectPath(relativePath: string): string {
  return path.join(projectDirectory, relativePath);
}

function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

async function findMaxSdkVersion(permissionName: string): Promise<string | undefined> {
  const permissions = await readPermissions(resolveProjectPath(MAIN_MANIFEST));
  const permission = permissions.find(
    (attributes) => attributes['android:name'] === `android.permission.${permissionName}`,
  );
  return permission?.['android:maxSdkVersion'];
}

function defineAndroidTests(): void {
  test('a release build requests only the permissions that the app uses', async () => {
    const permissionNames = await mergePermissionNames([
      ...listLibraryManifestPaths(),
      resolveProjectPath(MAIN_MANIFEST),
      resolveProjectPath(RELEASE_MANIFEST),
    ]);

    assert.deepEqual(permissionNames, [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    const permissionNames = await mergePermissionNames([resolveProjectPath(MAIN_MANIFEST)]);

    assert.ok(permissionNames.includes('android.permission.INTERNET'));
  });

  test('SCHEDULE_EXACT_ALARM ends at API 32', async () => {
    assert.equal(await findMaxSdkVersion('SCHEDULE_EXACT_ALARM'), '32');
  });

  test('WRITE_EXTERNAL_STORAGE ends at API 28', async () => {
    assert.equal(await findMaxSdkVersion('WRITE_EXTERNAL_STORAGE'), '28');
  });

  test('automatic backup is disabled', () => {
    assert.match(readProjectFile(MAIN_MANIFEST), /android:allowBackup="false"/);
  });

  test('the manifest refers to the data extraction rules', () => {
    assert.match(
      readProjectFile(MAIN_MANIFEST),
      /android:dataExtractionRules="@xml\/data_extraction_rules"/,
    );
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    test(`${section} excludes the directory of the database and photos`, () => {
      const [, rules = ''] = readProjectFile(EXTRACTION_RULES).split(new RegExp(`</?${section}>`));

      assert.match(rules, /<exclude domain="file" path="\." \/>/);
    });
  }

  test('Firebase has no configuration', () => {
    assert.doesNotMatch(readProjectFile('android/app/build.gradle'), /google-services/);
  });

  test('the minimum API level supports boxShadow', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^android\.minSdkVersion=28$/m);
  });

  test('the adaptive icon has a monochrome layer', () => {
    const icon = readProjectFile(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);

    assert.match(icon, /<monochrome /);
  });

  for (const imageName of ['notification_icon', 'splashscreen_logo']) {
    test(`the resources include ${imageName}`, () => {
      const imagePath = resolveProjectPath(`${ANDROID_RESOURCES}/drawable-xxhdpi/${imageName}.png`);

      assert.ok(existsSync(imagePath), `Missing file: ${imagePath}`);
    });
  }
}

function defineIosTests(): void {
  test('the app has no entitlement, for push or for iCloud', () => {
    assert.doesNotMatch(readProjectFile(ENTITLEMENTS), /<key>/);
  });

  test('the app has no background mode and does not expose its documents', () => {
    assert.doesNotMatch(
      readProjectFile(INFO_PLIST),
      /UIBackgroundModes|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
    );
  });

  test('the app asks only for the camera and the photo library', () => {
    const keys = readProjectFile(INFO_PLIST).match(/NS\w+UsageDescription/g) ?? [];

    // A build phase of expo-dev-launcher removes the local network key from release builds.
    assert.deepEqual(
      keys.filter((key) => key !== 'NSLocalNetworkUsageDescription'),
      USAGE_DESCRIPTION_KEYS,
    );
  });

  for (const key of USAGE_DESCRIPTION_KEYS) {
    test(`${key} has its own text in each language`, () => {
      const texts = LANGUAGES.flatMap((language) => {
        const strings = readProjectFile(
          `ios/Glowfile/Supporting/${language}.lproj/InfoPlist.strings`,
        );
        return strings.match(new RegExp(`^${key} = ".+";$`, 'gm')) ?? [];
      });

      assert.equal(new Set(texts).size, LANGUAGES.length);
    });
  }

  test('the privacy manifest declares no tracking', () => {
    assert.match(
      readProjectFile('ios/Glowfile/PrivacyInfo.xcprivacy'),
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  test('the app adopts the scene life cycle', () => {
    assert.match(readProjectFile(INFO_PLIST), /<key>UIApplicationSceneManifest<\/key>/);
  });

  test('the app targets iPhone and iPad', () => {
    assert.match(
      readProjectFile('ios/Glowfile.xcodeproj/project.pbxproj'),
      /TARGETED_DEVICE_FAMILY = "1,2"/,
    );
  });
}

describe('native projects', () => {
  before(() => {
    copyPrebuildInputs(projectDirectory);
    runPrebuild(projectDirectory);
  });

  after(() => rmSync(projectDirectory, { recursive: true }));

  describe('Android', defineAndroidTests);
  describe('iOS', defineIosTests);

  test('a second prebuild leaves the output of the local plugins unchanged', () => {
    const pluginOutputs = [MAIN_MANIFEST, RELEASE_MANIFEST, EXTRACTION_RULES, ENTITLEMENTS];
    const firstContents = pluginOutputs.map(readProjectFile);

    runPrebuild(projectDirectory);

    assert.deepEqual(pluginOutputs.map(readProjectFile), firstContents);
  });
});
