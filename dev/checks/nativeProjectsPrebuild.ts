import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'data/nativeLocales'];

/** Prebuild edits package.json and writes ios/ and android/, so it runs on a copy. */
export function copyPrebuildInputs(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
}

/** Applies the config plugins to the native projects, which it creates if they are absent. */
export function runPrebuild(projectDirectory: string): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--no-clean'],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}

/** The manifests of installed packages. Those of Maven dependencies need Gradle and are absent. */
export function listLibraryManifestPaths(): string[] {
  return readdirSync(MODULES_DIRECTORY)
    .map((name) => path.join(MODULES_DIRECTORY, name))
    .flatMap((directory) =>
      path.basename(directory).startsWith('@')
        ? readdirSync(directory).map((name) => path.join(directory, name))
        : [directory],
    )
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

export async function readPermissions(manifestPath: string): Promise<Record<string, string>[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $ }) => $ as Record<string, string>);
}

/** Approximates the manifest merger: `manifestPaths` are in ascending priority. Sorted by name. */
export async function mergePermissionNames(manifestPaths: string[]): Promise<string[]> {
  const names = new Set<string>();
  for (const manifestPath of manifestPaths) {
    for (const attributes of await readPermissions(manifestPath)) {
      const name = String(attributes['android:name']);
      if (attributes['tools:node'] === 'remove') names.delete(name);
      else names.add(name);
    }
  }
  return [...names].sort();
}
