// zod reports every invalid item of an array before it checks the length, and an import's body can
// hold millions. These functions cut such an array to a short one that is still invalid.

/** Keeps one item more than `maxLength`, so that the length check fails. */
export function truncateExcessItems(input: unknown, maxLength: number): unknown {
  return Array.isArray(input) && input.length > maxLength ? input.slice(0, maxLength + 1) : input;
}

function isTextRow(row: unknown): boolean {
  return Array.isArray(row) && row.every(cell => typeof cell === 'string');
}

/** Ends `rows` at the first one that is not an array of strings. */
export function truncateAtInvalidRow(rows: unknown): unknown {
  if (!Array.isArray(rows)) {
    return rows;
  }
  const invalidIndex = rows.findIndex(row => !isTextRow(row));
  return invalidIndex === -1 ? rows : rows.slice(0, invalidIndex + 1);
}

export function countCells(rows: unknown): number {
  return Array.isArray(rows)
    ? rows.reduce((total, row) => total + (Array.isArray(row) ? row.length : 0), 0)
    : 0;
}
