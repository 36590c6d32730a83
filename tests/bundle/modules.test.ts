// metro.config.js makes exports plain values. That would break a library which reassigns one or
// loads in a circle, perhaps only on a phone, so the bundles themselves are read for both.
import { parseSync, traverse } from '@babel/core';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { filesOf } from '../../scripts/expo';

/** One `__d(factory, id, dependencies)`: what it imports while it loads, and its exports that change. */
function readModule(code) {
  const ast = parseSync(code, { configFile: false, sourceType: 'script' });
  const [factory, id, dependencies] = ast.program.body[0].expression.arguments;
  const runsAtLoad = (path) => path.getFunctionParent()?.node === factory;
  const module = { id: id.value, imports: [], reassigned: [] };
  traverse(ast, {
    MemberExpression(path) {
      if (!runsAtLoad(path)) return;
      const { object, property } = path.node;
      if (object.name === '_dependencyMap' && path.parentPath.isCallExpression())
        module.imports.push(dependencies.elements[property.value].value);
      const exported = object.name === 'exports' && path.scope.getBinding(path.parent.right?.name);
      if (exported && !exported.constantViolations.every(runsAtLoad))
        module.reassigned.push(property.name);
    },
  });
  return module;
}

/** The ids that are left once every module has loaded that can do so after all its imports. */
function waitingInCircles(modules) {
  const ids = new Set(modules.map(({ id }) => id));
  const waiting = modules.filter(({ imports }) => imports.some((id) => ids.has(id)));
  return waiting.length < modules.length ? waitingInCircles(waiting) : [...ids];
}

it.each(['android', 'ios'])('no %s module reassigns an export or loads in a circle', (platform) => {
  const bundle = readFileSync(filesOf('build/phones', platform).bundle, 'utf8');
  const modules = bundle
    .split(/^(?=__d\()/m)
    .slice(1)
    .map(readModule);
  expect(modules.flatMap(({ imports }) => imports).length).toBeGreaterThan(1000);
  expect.soft(modules.flatMap(({ reassigned }) => reassigned)).toEqual([]);
  expect.soft(waitingInCircles(modules)).toEqual([]);
});
