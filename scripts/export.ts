// Exports both phones to build/phones and the web to dist, where the tests run them. Wherever this
// machine can, it also checks that Hermes compiles the phones' bundles.
import { canCompileBytecode, compileBytecode, exportProject, filesOf } from './expo';

const phones = exportProject('phones');

if (canCompileBytecode) {
  // These run while the web is exported. A failure is left unhandled, which fails the script.
  for (const platform of ['android', 'ios']) {
    compileBytecode(filesOf(phones, platform).bundle).then((file) =>
      console.log(`Compiled ${file}`),
    );
  }
} else console.warn('Hermes has no compiler for this machine: no bytecode.');

console.log(`Exported ${phones} and ${exportProject('web', '.', 'dist')}`);
