import assert from 'node:assert/strict';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCli } from '../expoCli';
import { resolveRepositoryPath } from '../repositoryPath';

type AndroidPermission = { $: { 'android:name': string; 'tools:node'?: 'remove' } };

type NativeConfig = {
  ios: { infoPlist: object; entitlements: object };
  android: { manifest: { manifest: { 'uses-permission': AndroidPermission[] } } };
};

const APP_DIRECTORY = resolveRepositoryPath('apps/mobile');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

const EXPECTED_USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// Gradle adds the permissions in the libraries' own manifests, such as POST_NOTIFICATIONS.
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
const EXPECTED_LINKED_MODULES = [
  'expo-mlkit-ocr',
  'image-labeler',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-vision-camera',
];

async function runAutolinking<Result>(commandArguments: string[]): Promise<Result> {
  const jsonArguments = [...commandArguments, '--json'];
  const output = await runExpoCli('expo-modules-autolinking', jsonArguments, APP_DIRECTORY);
  return JSON.parse(output) as Result;
}

async function readNativeConfig(): Promise<NativeConfig> {
  const output = await runExpoCli('expo', ['config', '--type=introspect', '--json'], APP_DIRECTORY);
  return (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

export async function checkDependencyVersions(): Promise<void> {
  await runExpoCli('expo', ['install', '--check'], APP_DIRECTORY);
}

export async function checkPermissions(): Promise<void> {
  const { ios, android } = await readNativeConfig();

  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_DESCRIPTION_KEYS);
  assert.deepEqual(ios.entitlements, {});

  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

export async function checkDuplicateModules(): Promise<void> {
  // The command's exit code is 0 even when it finds duplicates.
  const { duplicates } = await runAutolinking<{ duplicates: unknown[] }>(['verify']);
  assert.deepEqual(duplicates, []);
}

export async function checkLinkedModules(platform: 'ios' | 'android'): Promise<void> {
  const { modules } = await runAutolinking<{ modules: { packageName: string }[] }>([
    'resolve',
    `--platform=${platform === 'ios' ? 'apple' : platform}`,
  ]);
  const { dependencies } = await runAutolinking<{ dependencies: object }>([
    'react-native-config',
    `--platform=${platform}`,
  ]);

  const linkedNames = [
    ...modules.map((module) => module.packageName),
    ...Object.keys(dependencies),
  ];
  const missingNames = EXPECTED_LINKED_MODULES.filter((name) => !linkedNames.includes(name));
  assert(missingNames.length === 0, `Native modules are not linked: ${missingNames.join(', ')}`);
}

/** Generates the Xcode and Gradle projects in a copy, which leaves a developer's own unchanged. */
export async function checkPrebuild(): Promise<void> {
  const copyDirectory = await mkdtemp(path.join(tmpdir(), 'inventory-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      await cp(path.join(APP_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
    }
    await symlink(resolveRepositoryPath('node_modules'), path.join(copyDirectory, 'node_modules'));
    const templatePath = resolveRepositoryPath('node_modules/expo/template.tgz');
    await runExpoCli(
      'expo',
      ['prebuild', '--no-install', '--template', templatePath],
      copyDirectory,
    );
  } finally {
    await rm(copyDirectory, { recursive: true });
  }
}
