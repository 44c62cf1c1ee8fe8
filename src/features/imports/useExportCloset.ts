import type { ApiClient } from '../../core/api/client';
import { useServices } from '../../core/device/ServicesContext';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useToast } from '../../ui/components/Toast';
import { fetchClosetCsv, fetchTemplateCsv } from './imports.service';

/** Without it, Excel decodes a CSV file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The result is false if the member cancels the system's save dialog. */
function useSaveCsv(
  fetchCsv: (api: ApiClient) => Promise<string>,
  fileName: string,
): ApiMutation<boolean> {
  const { documents } = useServices();
  const showToast = useToast();
  return useApiMutation({
    mutationFn: async api => documents.saveCsv(fileName, BYTE_ORDER_MARK + (await fetchCsv(api))),
    onSuccess(isSaved) {
      if (isSaved) {
        showToast(`Saved ${fileName}`);
      }
    },
  });
}

export function useExportCloset(): ApiMutation<boolean> {
  return useSaveCsv(fetchClosetCsv, 'crosslace-closet.csv');
}

export function useSaveTemplate(): ApiMutation<boolean> {
  return useSaveCsv(fetchTemplateCsv, 'crosslace-template.csv');
}
