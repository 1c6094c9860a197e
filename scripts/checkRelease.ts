/** Checks the production config and the output of `npm run build:bundles`. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

const EXPECTED_PERMISSIONS = ['android.permission.CAMERA', 'android.permission.VIBRATE'];
const BUNDLE_DIRECTORY = 'dist/_expo/static/js';

const permissionSchema = v.object({
  $: v.object({ 'android:name': v.string(), 'tools:node': v.optional(v.string()) }),
});
const introspectionSchema = v.object({
  _internal: v.object({
    modResults: v.object({
      android: v.object({
        manifest: v.object({
          manifest: v.object({ 'uses-permission': v.array(permissionSchema) }),
        }),
      }),
      ios: v.object({ infoPlist: v.record(v.string(), v.unknown()) }),
    }),
  }),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function checkNativeConfig() {
  const output = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, APP_VARIANT: 'production' },
    encoding: 'utf8',
  });
  const { android, ios } = v.parse(introspectionSchema, JSON.parse(output))._internal.modResults;

  const permissions = android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
  console.log(`Android permissions: ${permissions.join(', ')}`);

  for (const key of ['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad']) {
    assert.doesNotMatch(
      JSON.stringify(ios.infoPlist[key] ?? []),
      /Landscape/,
      `${key} allows landscape.`,
    );
  }
  assert.ok(ios.infoPlist.NSCameraUsageDescription, 'NSCameraUsageDescription is missing.');
}

function checkBundle(platform: string) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  assert.ok(bundleName, `${directory} has no Hermes bundle.`);
  const bundlePath = path.join(directory, bundleName);

  const { sources } = v.parse(
    sourceMapSchema,
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  assert.ok(sources.includes('/src/App.tsx'), `${bundlePath}.map does not list /src/App.tsx.`);
  const toolingSources = sources.filter((source) => /^\/(dev|test|e2e|scripts)\//.test(source));
  assert.deepEqual(toolingSources, [], `The ${platform} bundle contains development code.`);
  console.log(
    `${platform} bundle: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, no development code`,
  );
}

checkNativeConfig();
['ios', 'android'].forEach(checkBundle);
