import { ESLint } from 'eslint';
import { execSync } from 'node:child_process';
import { expect, it } from 'vitest';

it('the Android manifest allows no cloud backup and no needless permission', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execSync('npx expo config --type introspect --json', { env }));
  const { manifest } = config._internal.modResults.android.manifest;
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(kept.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
});

it.each([
  ['src/application/result.ts', 'export const a = [1].toSorted();', 'no-restricted-properties'],
  [
    'src/application/result.ts',
    'export const a = new Intl.PluralRules();',
    'no-restricted-properties',
  ],
  [
    'src/application/result.ts',
    'export const a = crypto.randomUUID();',
    'no-restricted-properties',
  ],
  [
    'src/application/result.ts',
    "export { usePlan } from '#/hooks/usePlan';",
    'import/no-restricted-paths',
  ],
  [
    'src/screens/childView/ChildViewScreen.tsx',
    "export { AdBanner } from '#/components/layout/AdBanner';",
    'import/no-restricted-paths',
  ],
])('lint refuses in %s: %s', async (filePath, code, ruleId) => {
  const [{ messages }] = await new ESLint().lintText(code, { filePath });
  expect(messages.map((message) => message.ruleId)).toContain(ruleId);
});
