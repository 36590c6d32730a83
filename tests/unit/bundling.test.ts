import { transformSync } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import { afterEach, expect, it, vi } from 'vitest';

afterEach(() => vi.restoreAllMocks());

/** Why React Compiler leaves functions of this code as they are. A build would not say. */
function compilerSkips(filename, code = readFileSync(filename, 'utf8')) {
  const skips = [];
  const logEvent = (_, { kind, fnLoc, detail, reason, data }) => {
    if (kind !== 'CompileSuccess')
      skips.push(`${filename}:${fnLoc?.start.line} ${detail?.reason ?? reason ?? data}`);
  };
  transformSync(code, {
    filename,
    code: false,
    configFile: false,
    caller: { name: 'metro', platform: 'android', supportsReactCompiler: true },
    presets: [['babel-preset-expo', { 'react-compiler': { logger: { logEvent } } }]],
  });
  return skips;
}

it('React Compiler skips no component or hook', { timeout: 180_000 }, () => {
  const files = readdirSync('src', { recursive: true })
    .filter((file) => /^(components|hooks|navigation|screens).*\.tsx?$/.test(file))
    .map((file) => `src/${file}`);
  expect(['App.tsx', ...files].flatMap((file) => compilerSkips(file))).toEqual([]);
});

it('a hook that React Compiler skips is noticed', () => {
  const code = 'export function useIt() { useRef(); try { go(); } finally { stop(); } }';
  expect(compilerSkips('src/hooks/useIt.ts', code)).not.toEqual([]);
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
