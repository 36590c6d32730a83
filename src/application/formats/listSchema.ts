import * as v from 'valibot';

type Row = Record<string, unknown>;

const isRow = (value: unknown): value is Row => typeof value === 'object' && value !== null;

/** Whether the rows have no other fields, and each field's schema takes its values unchanged. */
function needNoChange(rows: Row[], fields: v.ObjectEntries): boolean {
  let unchecked = rows.reduce((count, row) => count + Object.keys(row).length, 0);
  for (const [field, schema] of Object.entries(fields)) {
    const column = rows.map((row) => row[field]);
    const distinct = [...new Set(column)];
    const parsed = v.safeParse(v.array(schema), distinct, { abortEarly: true });
    if (!parsed.success || parsed.output.some((value, index) => value !== distinct[index]))
      return false;
    unchecked -= (
      distinct.includes(undefined) ? column.filter((value) => value !== undefined) : column
    ).length;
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
