import { useApi } from '../../core/api/ApiContext';
import { useServices } from '../../core/device/ServicesContext';
import { AppError } from '../../core/errors/AppError';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { LABEL_ERROR } from './trades.messages';

/** Takes the trade's `labelUrl`. */
export function useOpenLabel(tradeCode: string): ApiMutation<void, string> {
  const { describeDownload } = useApi();
  const { documents } = useServices();
  const fileName = `crosslace-label-${tradeCode}.pdf`;
  return useApiMutation({
    mutationFn: (_api, labelUrl) =>
      documents.openPdf({ ...describeDownload(labelUrl), fileName }).catch(() => {
        throw new AppError(LABEL_ERROR);
      }),
  });
}

/** Takes a payout's `claimUrl`. */
export function useOpenClaimLink(): ApiMutation<void, string> {
  const { openUrl } = useServices();
  return useApiMutation({ mutationFn: (_api, claimUrl) => openUrl(claimUrl) });
}
