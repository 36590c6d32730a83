// Exports for both phones and the web, as Hermes bytecode wherever this machine can compile it.
import { execSync } from 'node:child_process';
import { canCompileBytecode } from './expo';

if (!canCompileBytecode) console.warn('Hermes has no compiler for this machine: no bytecode.');
execSync(`npx expo export --platform all ${canCompileBytecode ? '' : '--no-bytecode'}`, {
  stdio: 'inherit',
});
