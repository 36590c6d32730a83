import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';
import metro from '../../metro.config';

const sourceFiles = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => path.join(folder, file));

const namesIn = (files, pattern) =>
  files
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)])
    .flatMap(([, names]) => names.match(/\w+/g));

afterEach(() => vi.restoreAllMocks());

it.each([
  ['react-native-reanimated', 'FadeIn'],
  ['react-native-gesture-handler', 'Swipeable'],
  ['react-native-svg', 'SvgXml'],
])('the app imports no part of %s that the bundle leaves out, such as %s', (library, example) => {
  const context = { originModulePath: 'App.tsx', resolveRequest: () => ({ type: 'sourceFile' }) };
  const isLeftOut = (file) => metro.resolver.resolveRequest(context, file).type === 'empty';
  const leftOut = namesIn(
    sourceFiles(`node_modules/${library}/src`).filter(isLeftOut),
    /export (?:default )?(?:class |const |function )?(\w+)/g,
  );
  const imported = namesIn(sourceFiles('src'), new RegExp(`\\{([^}]+)\\} from '${library}'`, 'g'));

  expect(leftOut).toContain(example);
  expect(imported).not.toEqual([]);
  expect(imported.filter((name) => name !== 'type' && leftOut.includes(name))).toEqual([]);
});

it.each([
  ['linux', 'x64', true],
  ['linux', 'arm64', false],
  ['darwin', 'arm64', true],
  ['win32', 'x64', true],
])('on %s %s the export compiles Hermes bytecode: %s', async (platform, arch, compiles) => {
  vi.spyOn(process, 'platform', 'get').mockReturnValue(platform);
  vi.spyOn(process, 'arch', 'get').mockReturnValue(arch);
  vi.resetModules();
  expect((await import('../../scripts/expo')).canCompileBytecode).toBe(compiles);
});
