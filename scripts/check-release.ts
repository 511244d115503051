/** Exports both Hermes bundles and checks them and the native configuration for a release. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.data/release';
const MAX_ANDROID_BYTES = 8_000_000;
const DEVELOPMENT_TEXTS = ['rakan-demo', 'serimaju', 'correct-horse', 'fakeSecureStorage'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // expo-dev-client adds this key, and removes it from a release build with an Xcode build phase.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

type Platform = 'android' | 'ios';
type ExportMetadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
};
type ManifestElement = { $: Record<string, string | undefined> };
type IntrospectedConfig = {
  _internal: {
    modResults: {
      android: {
        manifest: { manifest: Record<'uses-permission' | 'application', ManifestElement[]> };
      };
      ios: { infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: boolean } } };
    };
  };
};

const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://hr.example.com' };
const runExpo = (...args: string[]) =>
  execFileSync('npx', ['expo', ...args], { env, encoding: 'utf8' });
const resolveOutput = (relativePath: string) => path.join(OUTPUT_DIRECTORY, relativePath);
const readOutputJson = <Value>(relativePath: string) =>
  JSON.parse(readFileSync(resolveOutput(relativePath), 'utf8')) as Value;

/** Returns the size of the platform's bytecode and assets in bytes. */
function checkBundle(platform: Platform): number {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  assert.match(bundle, /\.hbc$/, `The ${platform} bundle is not Hermes bytecode`);

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|testing|e2e)\//.test(source)),
    [],
    `The ${platform} bundle holds development modules`,
  );

  const bytecode = readFileSync(resolveOutput(bundle));
  assert.deepEqual(
    DEVELOPMENT_TEXTS.filter((text) => bytecode.includes(text)),
    [],
    `The ${platform} bundle holds development texts`,
  );

  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return assetPaths.reduce(
    (sum, assetPath) => sum + statSync(resolveOutput(assetPath)).size,
    bytecode.length,
  );
}

function checkNativeConfiguration(): void {
  const config = JSON.parse(
    runExpo('config', '--type', 'introspect', '--json'),
  ) as IntrospectedConfig;
  const { android, ios } = config._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const permissionNames = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(permissionNames.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.equal(application[0]?.$['android:usesCleartextTraffic'], 'false');
  assert.equal(application[0]?.$['android:allowBackup'], 'false');
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
}

checkNativeConfiguration();
runExpo('export', '--clear', '--source-maps', '--output-dir', OUTPUT_DIRECTORY);

const byteCounts = { android: checkBundle('android'), ios: checkBundle('ios') };
for (const [platform, byteCount] of Object.entries(byteCounts)) {
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
}
assert.ok(byteCounts.android <= MAX_ANDROID_BYTES, `Android exceeds ${MAX_ANDROID_BYTES} bytes`);
