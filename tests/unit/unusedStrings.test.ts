import {
  createProgram,
  getParsedCommandLineOfConfigFile,
  isCallExpression,
  isStringLiteral,
  sys,
} from 'typescript';
import { expect, it } from 'vitest';
import { en } from '#/i18n/locales/en';
import { baseKey, flatten } from '../support/strings';

it('every string is one that some call of `t` can ask for', () => {
  const { fileNames, options } = getParsedCommandLineOfConfigFile('tsconfig.json', {}, sys);
  const program = createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const used = new Set();

  function visit(node) {
    if (isCallExpression(node) && node.expression.text === 't') {
      // Many keys are put together from parts, and only the compiler knows which they can be.
      const [key] = node.arguments;
      const type = isStringLiteral(key) ? { value: key.text } : checker.getTypeAtLocation(key);
      for (const { value } of type.types ?? [type]) used.add(value);
    }
    node.forEachChild(visit);
  }
  fileNames.forEach((name) => visit(program.getSourceFile(name)));

  expect(flatten(en).filter(([key]) => !used.has(baseKey(key)))).toEqual([]);
});
