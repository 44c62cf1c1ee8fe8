import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type {
  ImportJob,
  ImportRequest,
  ImportUndoResult,
  RecentImport,
} from '../../core/api/generated/types';
import { useServices } from '../../core/device/ServicesContext';
import { toAppError } from '../../core/errors/AppError';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { importKeys } from './imports.keys';
import { fetchRecentImports, importPairs, undoImport } from './imports.service';
import { readSpreadsheet, type Spreadsheet } from './readSpreadsheet';

const AFFECTED_ROOTS = ['imports', 'closet', 'wishlist', 'market', 'feed', 'members'] as const;

/** `onPick` is not called if the member cancels or the file is refused. */
export function usePickSpreadsheet(onPick: (spreadsheet: Spreadsheet) => void): ApiMutation<void> {
  const { documents } = useServices();
  return useMutation({
    async mutationFn() {
      try {
        const file = await documents.pickSpreadsheet();
        if (file) {
          onPick(await readSpreadsheet(file));
        }
      } catch (error) {
        throw toAppError(error);
      }
    },
  });
}

export function useImportPairs(
  onSuccess: (job: ImportJob) => void,
): ApiMutation<ImportJob, ImportRequest> {
  return useApiMutation({
    mutationFn: importPairs,
    invalidates: AFFECTED_ROOTS,
    errorDisplay: 'inline',
    onSuccess,
  });
}

export function useUndoImport(
  onSuccess: (result: ImportUndoResult) => unknown,
): ApiMutation<ImportUndoResult, string> {
  return useApiMutation({
    mutationFn: undoImport,
    invalidates: AFFECTED_ROOTS,
    errorDisplay: 'inline',
    onSuccess,
  });
}

export function useRecentImports(): UseQueryResult<RecentImport[]> {
  const api = useApi();
  // Deleting or trading a pair changes an import's remaining count without invalidating this list.
  return useQuery({
    queryKey: importKeys.recent,
    queryFn: () => fetchRecentImports(api),
    staleTime: 0,
  });
}
