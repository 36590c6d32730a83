import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { listSchema } from '#/application/formats/listSchema';

const rowSchema = v.object({
  id: v.custom((value) => typeof value === 'string'),
  name: v.pipe(v.string(), v.trim()),
  note: v.optional(v.string()),
});
const plainRows = [
  { id: '1', name: 'a' },
  { id: '2', name: 'a', note: 'b' },
];

it('takes rows that need no change without copying them', () => {
  expect(v.parse(listSchema(rowSchema), plainRows)).toBe(plainRows);
});

it('gives the same rows and the same refusals as the plain list schema', () => {
  const oddRow = fc
    .tuple(
      fc.constantFrom(...plainRows),
      fc.constantFrom('id', 'name', 'note', 'unknown'),
      fc.constantFrom('c', ' c ', 7, null, undefined),
    )
    .map(([row, field, value]) => ({ ...row, [field]: value }));
  const rows = fc.array(fc.oneof(oddRow, fc.constantFrom(...plainRows, null, 7)), { maxLength: 3 });
  const outcome = (schema, input) => {
    const { success, output, issues } = v.safeParse(schema, input);
    return success ? { output } : { refused: issues.map(v.getDotPath) };
  };
  fc.assert(
    fc.property(fc.option(rows), (input) => {
      expect(outcome(listSchema(rowSchema), input)).toEqual(outcome(v.array(rowSchema), input));
    }),
    { seed: 2, numRuns: 1000 },
  );
});
