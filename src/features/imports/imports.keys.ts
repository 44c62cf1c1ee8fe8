import type { ImportRequest } from '../../core/api/generated/types';

export const importKeys = {
  recent: ['imports', 'recent'] as const,
  preview: (spreadsheetId: string, options: Omit<ImportRequest, 'rows'>) =>
    ['imports', 'preview', spreadsheetId, options] as const,
};
