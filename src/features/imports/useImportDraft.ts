import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useApi } from '../../core/api/ApiContext';
import type {
  ImportColumn,
  ImportCorrection,
  ImportRequest,
  ImportRow,
  Shoe,
} from '../../core/api/generated/types';
import type { AppError } from '../../core/errors/AppError';
import type { QueryState } from '../../ui/components/QueryView';
import { findChangedRows, mergeCorrections, type Corrections } from './corrections';
import { importKeys } from './imports.keys';
import { fetchPreview } from './imports.service';
import type { Spreadsheet } from './readSpreadsheet';

export type ImportSettings = Pick<ImportRequest, 'mapping' | 'defaults'>;

export interface Preview {
  headerRow: number | null;
  columns: ImportColumn[];
  rows: ImportRow[];
  shoesById: ReadonlyMap<string | null | undefined, Shoe>;
}

export interface ImportDraft extends QueryState<Preview> {
  error: AppError | null;
  settings: ImportSettings;
  corrections: Corrections;
  /** The rows whose latest correction the server has not checked yet. */
  pendingRows: ReadonlySet<number>;
  /** Whether `data` reflects every setting and correction. */
  isCurrent: boolean;
  updateSettings(settings: ImportSettings): void;
  addCorrections(corrections: ImportCorrection[]): void;
  /** Reverts the last `addCorrections` call. */
  undoCorrections(): void;
}

const NO_CORRECTIONS: Corrections = new Map();

const PREVIEW_QUERY_OPTIONS = {
  placeholderData: keepPreviousData,
  structuralSharing: false,
  staleTime: Infinity,
  gcTime: 0,
  // A preview holds samples of unmapped columns, which can be addresses.
  meta: { persistence: 'never' },
} as const;

/** The whole sheet is previewed once per setting. A correction rechecks only the corrected rows. */
export function useImportDraft({ id, rows }: Spreadsheet): ImportDraft {
  const api = useApi();
  const [settings, setSettings] = useState<ImportSettings>({});
  const [history, setHistory] = useState<Corrections[]>([]);
  const corrections = history[0] ?? NO_CORRECTIONS;
  const correctedSettings = { ...settings, corrections: [...corrections.values()] };

  const sheetQuery = useQuery({
    ...PREVIEW_QUERY_OPTIONS,
    queryKey: importKeys.preview(id, settings),
    queryFn: () => fetchPreview(api, { rows, ...settings }),
  });
  const correctionQuery = useQuery({
    ...PREVIEW_QUERY_OPTIONS,
    queryKey: importKeys.preview(id, correctedSettings),
    queryFn: async () => ({
      ...(await fetchPreview(api, { rows, ...correctedSettings, scope: 'corrected' })),
      corrections,
    }),
    enabled: corrections.size > 0,
  });
  const sheetPreview = sheetQuery.data;
  const correctedPreview = corrections.size > 0 ? correctionQuery.data : undefined;

  const data = useMemo(() => {
    const correctedRows = new Map(correctedPreview?.rows.map(row => [row.row, row]));
    const shoes = [...(sheetPreview?.shoes ?? []), ...(correctedPreview?.shoes ?? [])];
    return (
      sheetPreview && {
        headerRow: sheetPreview.headerRow,
        columns: sheetPreview.columns,
        rows: sheetPreview.rows.map(row => correctedRows.get(row.row) ?? row),
        shoesById: new Map(shoes.map(shoe => [shoe.id, shoe])),
      }
    );
  }, [sheetPreview, correctedPreview]);

  const pendingRows = useMemo(
    () => findChangedRows(correctedPreview?.corrections ?? NO_CORRECTIONS, corrections),
    [corrections, correctedPreview],
  );

  return {
    data,
    error: sheetQuery.error ?? correctionQuery.error,
    isPaused: sheetQuery.isPaused,
    refetch: () => (sheetQuery.isError ? sheetQuery.refetch() : correctionQuery.refetch()),
    settings,
    corrections,
    pendingRows,
    isCurrent:
      sheetQuery.isSuccess &&
      pendingRows.size === 0 &&
      [sheetQuery, correctionQuery].every(query => query.fetchStatus === 'idle'),
    updateSettings: changes => setSettings(previous => ({ ...previous, ...changes })),
    addCorrections: additions =>
      setHistory(previous => [
        mergeCorrections(previous[0] ?? NO_CORRECTIONS, additions),
        ...previous,
      ]),
    undoCorrections: () => setHistory(previous => previous.slice(1)),
  };
}
