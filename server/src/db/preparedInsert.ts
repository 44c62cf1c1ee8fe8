import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { memoisePerDatabase, type Database } from './database.js';

/** A prepared insert for a hot path. `row` must give every column that is not generated. */
export function createPreparedInsert<Table extends SQLiteTable>(
  table: Table,
): (db: Database, row: Required<Table['$inferInsert']>) => void {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  const parameters = Object.fromEntries(
    columns.map(([name]) => [name, sql`?`]),
  ) as SQLiteInsertValue<Table>;
  const getStatement = memoisePerDatabase(db =>
    db.$client.prepare(db.insert(table).values(parameters).toSQL().sql),
  );
  return (db, row: Record<string, unknown>) => {
    getStatement(db).run(columns.map(([name, column]) => column.mapToDriverValue(row[name])));
  };
}
