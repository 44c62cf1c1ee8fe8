import type { ApiClient } from '../../core/api/client';

export function fetchClosetCsv(api: ApiClient): Promise<string> {
  return api.get('/exports/closet');
}

export function fetchTemplateCsv(api: ApiClient): Promise<string> {
  return api.get('/imports/template');
}
