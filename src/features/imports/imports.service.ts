import type { ApiClient } from '../../core/api/client';
import type {
  ImportJob,
  ImportPreview,
  ImportPreviewRequest,
  ImportRequest,
  ImportUndoResult,
  RecentImport,
} from '../../core/api/generated/types';

export function fetchClosetCsv(api: ApiClient): Promise<string> {
  return api.get('/exports/closet');
}

export function fetchTemplateCsv(api: ApiClient): Promise<string> {
  return api.get('/imports/template');
}

export function fetchPreview(api: ApiClient, body: ImportPreviewRequest): Promise<ImportPreview> {
  return api.post('/imports/preview', { body });
}

export function importPairs(api: ApiClient, body: ImportRequest): Promise<ImportJob> {
  return api.post('/imports', { body });
}

export async function fetchRecentImports(api: ApiClient): Promise<RecentImport[]> {
  return (await api.get('/imports')).items;
}

export function undoImport(api: ApiClient, id: string): Promise<ImportUndoResult> {
  return api.post('/imports/{id}/undo', { path: { id } });
}
