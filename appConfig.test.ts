import { expect, test } from '@jest/globals';
import { execSync } from 'node:child_process';

test('the native builds ask for no permission', () => {
  const config = JSON.parse(
    execSync('npx expo config --type introspect --json', {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    }),
  );
  const { android, ios } = config._internal.modResults;
  const permissions = android.manifest.manifest['uses-permission'].map(
    ({ $ }) => $,
  );

  expect(permissions).not.toHaveLength(0);
  expect(permissions.filter(entry => entry['tools:node'] !== 'remove')).toEqual(
    [],
  );
  expect(
    Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription')),
  ).toEqual([]);
});
