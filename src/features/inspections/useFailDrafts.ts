import type { FailReason } from '../../core/api/generated/types';
import { useDraft } from '../../stores/drafts.store';

export interface FailDraft {
  itemId: string;
  reason: FailReason | null;
  note: string;
  photoUrls: string[];
}

interface StoredFailDrafts {
  openItemId: string | null;
  drafts: FailDraft[];
}

export interface FailDrafts {
  isRestoring: boolean;
  /** The draft of the pair whose fail form is open. */
  activeDraft: FailDraft | undefined;
  openDraft(itemId: string): void;
  updateDraft(draft: FailDraft): void;
  /** Closes the form and keeps its draft. */
  closeDraft(): void;
  deleteDraft(itemId: string): void;
}

const EMPTY_EVIDENCE = { reason: null, note: '', photoUrls: [] };

/** A trade's unsent fails, one per pair. They survive leaving the screen and a restart. */
export function useFailDrafts(tradeId: string): FailDrafts {
  const {
    isRestoring,
    draft: stored,
    saveDraft,
    clearDraft,
  } = useDraft<StoredFailDrafts>(`fails:${tradeId}`);
  const { openItemId = null, drafts = [] } = stored?.values ?? {};

  function findDraft(itemId: string | null): FailDraft | undefined {
    return drafts.find(draft => draft.itemId === itemId);
  }

  function listOtherDrafts(itemId: string): FailDraft[] {
    return drafts.filter(draft => draft.itemId !== itemId);
  }

  function updateDraft(draft: FailDraft): void {
    saveDraft({ openItemId: draft.itemId, drafts: [...listOtherDrafts(draft.itemId), draft] });
  }

  return {
    isRestoring,
    activeDraft: findDraft(openItemId),
    openDraft: itemId => updateDraft(findDraft(itemId) ?? { itemId, ...EMPTY_EVIDENCE }),
    updateDraft,
    closeDraft: () => saveDraft({ openItemId: null, drafts }),
    deleteDraft(itemId) {
      const otherDrafts = listOtherDrafts(itemId);
      if (otherDrafts.length > 0) {
        saveDraft({ openItemId: null, drafts: otherDrafts });
      } else {
        clearDraft();
      }
    },
  };
}
