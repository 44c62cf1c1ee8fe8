import { sql, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { memoisePerDatabase, type Database } from './database.js';

type Columns = Record<string, SQLiteColumn>;

function createRowDecoder<Selection extends Columns>(
  columns: Selection,
): (json: string) => InferColumnsDataTypes<Selection> {
  const fields = Object.entries(columns).map(([name, column], index) => ({ name, column, index }));
  const emptyRow = Object.fromEntries(fields.map(({ name }) => [name, null]));

  return json => {
    const values: unknown[] = JSON.parse(json);
    const row: Record<string, unknown> = { ...emptyRow };
    for (const { name, column, index } of fields) {
      if (values[index] !== null) {
        row[name] = column.mapFromDriverValue(values[index]);
      }
    }
    return row as InferColumnsDataTypes<Selection>;
  };
}

/**
 * Selects `columns` as one JSON value and decodes it to a row. The driver and Drizzle both have a
 * cost per column, so a wide row is read in less than half the time. Blobs are not supported.
 */
export function packColumns<Selection extends Columns>(
  columns: Selection,
): SQL<InferColumnsDataTypes<Selection>> {
  return sql`json_array(${sql.join(Object.values(columns), sql`, `)})`.mapWith(
    createRowDecoder(columns),
  );
}

/**
 * A query of packed `columns` without Drizzle's cost per call, for one that runs for each item of a
 * page. `source` is everything after FROM, with a `?` for each parameter.
 */
export function createPackedQuery<Selection extends Columns>(
  columns: Selection,
  source: string,
): (db: Database, ...parameters: (string | number)[]) => InferColumnsDataTypes<Selection>[] {
  const decodeRow = createRowDecoder(columns);
  const getStatement = memoisePerDatabase(db => {
    const query = db.select({ row: packColumns(columns) }).from(sql.raw(source));
    return db.$client.prepare<unknown[], string>(query.toSQL().sql).pluck();
  });
  return (db, ...parameters) =>
    getStatement(db)
      .all(...parameters)
      .map(decodeRow);
}
