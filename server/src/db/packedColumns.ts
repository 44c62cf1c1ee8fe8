import { sql, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * Selects `columns` as one JSON value and decodes it to a row. The driver and Drizzle both have a
 * cost per column, so a wide row is read in less than half the time. Blobs are not supported.
 */
export function packColumns<Columns extends Record<string, SQLiteColumn>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  const fields = Object.entries(columns).map(([name, column], index) => ({ name, column, index }));
  const emptyRow = Object.fromEntries(fields.map(({ name }) => [name, null]));

  return sql`json_array(${sql.join(Object.values(columns), sql`, `)})`.mapWith((json: string) => {
    const values: unknown[] = JSON.parse(json);
    const row: Record<string, unknown> = { ...emptyRow };
    for (const { name, column, index } of fields) {
      if (values[index] !== null) {
        row[name] = column.mapFromDriverValue(values[index]);
      }
    }
    return row as InferColumnsDataTypes<Columns>;
  });
}
