import type {
  ClosetItem,
  ClosetItemChanges,
  PairDetail,
  PairOffer,
} from '../../core/api/generated/types';
import type { ApiMutation } from '../../core/queries/useApiMutation';
import { useSheet, type SheetController } from '../../ui/components/Sheet';
import { listExpiringOffers } from './pairForm';
import { useUpdatePair } from './useClosetMutations';

interface ExpiryWarning {
  changes: ClosetItemChanges;
  offers: PairOffer[];
}

export interface PairEditor {
  mutation: ApiMutation<ClosetItem, ClosetItemChanges>;
  warningSheet: SheetController<ExpiryWarning>;
  /** Saves at once, or opens the warning if `changes` would expire an offer. */
  requestChanges(changes: ClosetItemChanges): void;
  /** Saves the changes that the warning is about. */
  confirmChanges(): void;
}

/** Render `OfferExpirySheet` with the result. */
export function usePairEditor(pair: PairDetail, onSaved?: () => void): PairEditor {
  const mutation = useUpdatePair(pair.id);
  const warningSheet = useSheet<ExpiryWarning>();

  function saveChanges(changes: ClosetItemChanges): void {
    mutation.mutate(changes, { onSuccess: () => warningSheet.closeSheet().then(onSaved) });
  }

  return {
    mutation,
    warningSheet,
    requestChanges(changes) {
      const offers = listExpiringOffers(pair, changes);
      if (offers.length > 0) {
        mutation.reset();
        warningSheet.openSheet({ changes, offers });
      } else {
        saveChanges(changes);
      }
    },
    confirmChanges: () => saveChanges(warningSheet.value?.changes ?? {}),
  };
}
