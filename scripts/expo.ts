import { execFile, execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** A phone's export is what a release hands to Hermes's compiler: JavaScript, not minified. */
const OPTIONS = {
  web: '--platform web',
  android: '--platform android --no-bytecode --no-minify',
  phones: '--platform android --platform ios --no-bytecode --no-minify',
};

/** Exports a project for the web, Android or both phones, and gives the export's folder. */
export function exportProject(target, project = '.', folder = `build/${target}`) {
  const command = `npx expo export ${OPTIONS[target]} --output-dir ${folder}`;
  execSync(command, { cwd: project, env, stdio: ['ignore', 'ignore', 'inherit'] });
  return `${project}/${folder}`;
}

/** The paths of one phone's bundle and assets in an export. */
export function filesOf(folder, platform) {
  const { fileMetadata } = JSON.parse(readFileSync(`${folder}/metadata.json`, 'utf8'));
  const { bundle, assets } = fileMetadata[platform];
  return {
    bundle: `${folder}/${bundle}`,
    assets: [...new Set(assets.map(({ path }) => `${folder}/${path}`))],
  };
}

/** Hermes ships its compiler for macOS, Windows and x86-64 Linux only. */
export const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

/** Compiles a script as a release does, and gives the bytecode's path. */
export async function compileBytecode(script) {
  const system = { darwin: 'osx', linux: 'linux64', win32: 'win64' }[process.platform];
  const compiler = `node_modules/hermes-compiler/hermesc/${system}-bin/hermesc`;
  const bytecode = script.replace(/\.js$/, '.hbc');
  await promisify(execFile)(compiler, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  return bytecode;
}
