// Runs a phone's release bundle in a bare JavaScript engine, over the stand-ins in ./phone.
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { appendFileSync, copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { filesOf } from '../../scripts/expo';

/**
 * Joins an export's bundle, the stand-ins and a script in one file, as Hermes can load no second
 * one. The script exports `play(phone, input)`, and a run gives what that returns.
 */
export async function writeProgram(folder, platform, script) {
  const contents = `
    import { boot } from './tests/bundle/phone/boot';
    import { play } from './${script}';
    boot('${platform}', runBundle, play);`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    write: false,
  });
  const bundle = readFileSync(filesOf(folder, platform).bundle, 'utf8');
  const program = `${folder}/${platform}-program.js`;
  writeFileSync(program, `function runBundle(__d) {${bundle}\n}\n${outputFiles[0].text}`);
  return program;
}

async function resultOf(engine, words) {
  const { stdout } = await promisify(execFile)(engine, words);
  const { result, errors } = JSON.parse(stdout);
  if (errors.length > 0) throw new Error(errors.join('\n\n'));
  return result;
}

/** Like Hermes, Node then only interprets, and has compiled every function beforehand. */
const NODE_FLAGS = ['--jitless', '--no-lazy', '--no-flush-bytecode', '--expose-gc'];

export function runOnNode(program, input = {}) {
  const inputFile = `${program}.input`;
  writeFileSync(inputFile, JSON.stringify(input));
  const words = [...NODE_FLAGS, 'tests/bundle/nodeAsHermes.js', program, inputFile];
  return resultOf(process.execPath, words);
}

/** The input goes after the bytecode, as its "epilogue": the only data that the VM takes in. */
export function runOnHermes(hermes, bytecode, input) {
  const withInput = `${bytecode}.input`;
  copyFileSync(bytecode, withInput);
  appendFileSync(withInput, JSON.stringify(input));
  return resultOf(hermes, ['-Xmicrotask-queue', '-b', withInput]);
}
