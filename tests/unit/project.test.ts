import { ESLint } from 'eslint';
import { execSync } from 'node:child_process';
import { beforeAll, describe, expect, it } from 'vitest';
import { colors } from '#/theme/colors';

describe('the generated settings', () => {
  let android, infoPlist;
  const resource = (list, name) => list.find(({ $ }) => $.name === name);

  beforeAll(() => {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const config = JSON.parse(execSync('npx expo config --type introspect --json', { env }));
    android = config._internal.modResults.android;
    infoPlist = config._internal.modResults.ios.infoPlist;
  }, 60_000);

  it('allow Android no cloud backup and no needless permission', () => {
    const { manifest } = android.manifest;
    const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(kept.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
  });

  it('leave predictive back off, so that a form and Child View can take Back', () => {
    const [application] = android.manifest.manifest.application;
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it('give iOS the scene manifest without which it crashes at launch', () => {
    const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('keep both phones in light mode', () => {
    const style = resource(android.strings.resources.string, 'expo_system_ui_user_interface_style');
    expect([style._, infoPlist.UIUserInterfaceStyle]).toEqual(['light', 'Light']);
  });

  it('colour Android’s window and date picker as the app', () => {
    const color = (name) => resource(android.colors.resources.color, name)._;
    expect(['activityBackground', 'colorPrimary', 'datePicker_colorAccent'].map(color)).toEqual([
      colors.page,
      colors.brown,
      colors.brown,
    ]);
  });

  it('keep a phone upright, and let an iPad turn all four ways, as Split View needs', () => {
    const ways = (key) => infoPlist[key].map((way) => way.replace('UIInterfaceOrientation', ''));
    const [activity] = android.manifest.manifest.application[0].activity;
    expect(activity.$['android:screenOrientation']).toBe('portrait');
    expect(ways('UISupportedInterfaceOrientations')).toEqual(['Portrait', 'PortraitUpsideDown']);
    expect(ways('UISupportedInterfaceOrientations~ipad')).toEqual([
      'Portrait',
      'PortraitUpsideDown',
      'LandscapeLeft',
      'LandscapeRight',
    ]);
  });
});

const eslint = new ESLint();

async function brokenRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map((message) => message.ruleId);
}

const SCREEN_PART = 'src/screens/premium/components/Price.tsx';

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
  ...[
    "import { usePlan } from '../../../hooks/usePlan';",
    "import type { Plan } from '../../../application/rules/plan';",
    "export { Text } from '../../../components/common/Text';",
    "export * from '../../../../src/theme/colors';",
    "export const a = import('../../../theme/colors');",
    "export const a = require('../../../theme/colors');",
  ].map((code) => [SCREEN_PART, code, 'layers/no-relative-import']),
  [SCREEN_PART, "export const A = () => <View><View />{' '}</View>;", 'no-restricted-syntax'],
  ['App.tsx', "import './src/theme/colors';", 'layers/no-relative-import'],
])('lint refuses in %s: %s', async (filePath, code, ruleId) => {
  expect(await brokenRules(filePath, code)).toContain(ruleId);
});

it.each([
  "export { useEditor } from '../../editor/hooks/useEditor';",
  "export { usePlan } from '#/hooks/usePlan';",
  "export const icon = require('../../../../assets/icon.png');",
])('lint allows a screen: %s', async (code) => {
  expect(await brokenRules(SCREEN_PART, code)).toEqual([]);
});
