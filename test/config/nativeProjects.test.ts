import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { findLibraryManifestPaths, prebuildProject } from './prebuildProject';

const PREBUILD_TIMEOUT_MS = 300_000;
const ANDROID_SOURCE_PATH = 'android/app/src/main';

let outputDirectory: string;

function readOutput(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

/** Returns Info.plist without the whitespace between its elements. */
function readInfoPlist(): string {
  return readOutput('ios/PasswordRefreshCoach/Info.plist').replace(/>\s+</g, '><');
}

function getAppManifestPath(): string {
  return path.join(outputDirectory, ANDROID_SOURCE_PATH, 'AndroidManifest.xml');
}

async function readApplicationElement() {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(getAppManifestPath());
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

/** Applies the manifest merger's rule: every requested permission, except those that the app removes. */
async function readMergedPermissions(): Promise<string[]> {
  const manifestPaths = [getAppManifestPath(), ...findLibraryManifestPaths()];
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(declarations.map((declaration) => declaration.$['android:name']));
  declarations
    .filter((declaration) => declaration.$['tools:node'] === 'remove')
    .forEach((declaration) => names.delete(declaration.$['android:name']));
  return [...names].sort();
}

beforeAll(() => {
  outputDirectory = prebuildProject();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the Android project', () => {
  it('requests exactly the documented permissions', async () => {
    expect(await readMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    ['disables backup', 'android:allowBackup', 'false'],
    ['references the data extraction rules', 'android:dataExtractionRules', '@xml/data_extraction_rules'],
    ['does not opt in to cleartext traffic', 'android:usesCleartextTraffic', undefined],
  ])('%s', async (_description, attributeName, expectedValue) => {
    const application = await readApplicationElement();

    expect(application.$[attributeName]).toBe(expectedValue);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', async (section) => {
    const rules = await XML.parseXMLAsync(
      readOutput(`${ANDROID_SOURCE_PATH}/res/xml/data_extraction_rules.xml`),
    );

    const excludedDomains = rules['data-extraction-rules'][section][0].exclude.map((rule) => rule.$.domain);

    expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it('raises the storage limit to 256 MB', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  it('disables over-the-air updates', async () => {
    const application = await readApplicationElement();

    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('the iOS project', () => {
  it.each([
    ['forbids arbitrary loads', '<key>NSAllowsArbitraryLoads</key><false/>'],
    ['excludes the stored data from backup', '<key>RCTAsyncStorageExcludeFromBackup</key><true/>'],
    [
      'explains Face ID',
      '<key>NSFaceIDUsageDescription</key><string>Face ID unlocks your saved passwords.</string>',
    ],
    ['follows the system appearance', '<key>UIUserInterfaceStyle</key><string>Automatic</string>'],
  ])('%s', (_description, expectedEntry) => {
    expect(readInfoPlist()).toContain(expectedEntry);
  });

  it('disables the shared URL cache before it creates React Native', () => {
    expect(readOutput('ios/PasswordRefreshCoach/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0,[^}]+ExpoReactNativeFactory\(/,
    );
  });

  it('excludes the Documents directory, which holds the recovery file, from backups', () => {
    expect(readOutput('ios/PasswordRefreshCoach/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+\.documentDirectory[^}]+\(true, forKey: \.isExcludedFromBackupKey\)/,
    );
  });

  it('asks for no permission besides Face ID', () => {
    expect(readInfoPlist().match(/\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
  });

  it('disables over-the-air updates', () => {
    expect(readOutput('ios/PasswordRefreshCoach/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});
