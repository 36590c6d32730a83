import * as v from 'valibot';

type Row = Record<string, unknown>;

export const isRow = (value: unknown): value is Row => typeof value === 'object' && value !== null;

const isCustom = (schema: v.GenericSchema): schema is v.CustomSchema<unknown, undefined> =>
  schema.type === 'custom';

/** How many rows have this field, or NaN unless its schema takes each of their values as it is. */
function countAccepted(rows: Row[], field: string, schema: v.GenericSchema): number {
  // A plain check costs less than finding the distinct values, and ids are all distinct.
  const check = isCustom(schema) ? schema.check : undefined;
  const distinct = new Set<unknown>();
  let present = 0;
  for (let index = 0; index < rows.length; index += 1) {
    const value = rows[index]?.[field];
    if (value !== undefined) present += 1;
    if (!check) distinct.add(value);
    else if (!check(value)) return NaN;
  }
  const values = [...distinct];
  const parsed = v.safeParse(v.array(schema), values, { abortEarly: true });
  return parsed.success && parsed.output.every((value, index) => value === values[index])
    ? present
    : NaN;
}

/** Whether the rows have no other fields, and each field's schema takes its values as they are. */
const needNoChange = (rows: Row[], fields: v.ObjectEntries) =>
  rows.reduce((count, row) => count + Object.keys(row).length, 0) ===
  Object.entries(fields).reduce(
    (count, [field, schema]) => count + countAccepted(rows, field, schema),
    0,
  );

/**
 * The same as `v.array(rowSchema)`, in a fraction of the time for rows as the app writes them: each
 * distinct value is checked once, and no row is copied.
 */
export function listSchema<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  rowSchema: Schema,
) {
  const asItIs = v.custom<v.InferOutput<Schema>[]>(Array.isArray);
  return v.lazy((rows) =>
    Array.isArray(rows) && rows.every(isRow) && needNoChange(rows, rowSchema.entries)
      ? asItIs
      : v.array(rowSchema),
  );
}
