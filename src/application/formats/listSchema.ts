import * as v from 'valibot';

type Row = Record<string, unknown>;

export const isRow = (value: unknown): value is Row => typeof value === 'object' && value !== null;

const isCustom = (schema: v.GenericSchema): schema is v.CustomSchema<unknown, undefined> =>
  schema.type === 'custom';

function acceptsUnchanged(schema: v.GenericSchema, values: unknown[]): boolean {
  if (isCustom(schema)) return values.every(schema.check);
  const distinct = [...new Set(values)];
  const parsed = v.safeParse(v.array(schema), distinct, { abortEarly: true });
  return parsed.success && parsed.output.every((value, index) => value === distinct[index]);
}

/** Whether the rows have no other fields, and each field's schema takes its values as they are. */
function needNoChange(rows: Row[], fields: v.ObjectEntries): boolean {
  let unchecked = rows.reduce((count, row) => count + Object.keys(row).length, 0);
  for (const [field, schema] of Object.entries(fields)) {
    const column = rows.map((row) => row[field]);
    if (!acceptsUnchanged(schema, column)) return false;
    const present = column.includes(undefined)
      ? column.filter((value) => value !== undefined)
      : column;
    unchecked -= present.length;
  }
  return unchecked === 0;
}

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
