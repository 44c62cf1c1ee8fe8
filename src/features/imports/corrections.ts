import type { ImportCorrection, ImportProblem, ImportRow } from '../../core/api/generated/types';

export type RowChanges = Omit<ImportCorrection, 'row'>;

/** Corrections by row number. */
export type Corrections = ReadonlyMap<number, ImportCorrection>;

export function mergeCorrections(
  corrections: Corrections,
  additions: ImportCorrection[],
): Corrections {
  const merged = new Map(corrections);
  for (const addition of additions) {
    merged.set(addition.row, { ...merged.get(addition.row), ...addition });
  }
  return merged;
}

export function findChangedRows(previous: Corrections, next: Corrections): Set<number> {
  return new Set(
    [...next.keys()].filter(
      row => JSON.stringify(next.get(row)) !== JSON.stringify(previous.get(row)),
    ),
  );
}

function hasProblem(row: ImportRow, { field, groupKey }: ImportProblem): boolean {
  return row.problems.some(problem => problem.field === field && problem.groupKey === groupKey);
}

/** Repeats the answers in `changes` for the other rows that ask the same question as `source`. */
export function listRepeatedCorrections(
  rows: ImportRow[],
  source: ImportRow,
  changes: RowChanges,
): ImportCorrection[] {
  return source.problems
    .filter(({ field, groupKey }) => groupKey !== null && changes[field] !== undefined)
    .flatMap(problem =>
      rows
        .filter(row => row.row !== source.row && hasProblem(row, problem))
        .map(({ row }) => ({ row, [problem.field]: changes[problem.field] })),
    );
}
