import { useEffect, useState, type ReactElement } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { hasChangedFields, pickChangedFields, toPairFields } from '../pairForm';
import { useConfirmListing } from '../useClosetMutations';
import { usePairEditor } from '../usePairEditor';
import { usePairForm } from '../usePairForm';
import { OfferExpirySheet } from './OfferExpirySheet';
import { PairForm } from './PairForm';
import { ReturnCard } from './ReturnCard';

export function EditPairForm({
  pair,
  onSaved,
}: {
  pair: PairDetail;
  onSaved(): void;
}): ReactElement {
  const [initialFields] = useState(() => toPairFields(pair));
  const [isSaved, setIsSaved] = useState(false);
  const editor = usePairEditor(pair, () => setIsSaved(true));
  const confirmListing = useConfirmListing(pair.id);
  const needsCorrection = pair.inspectionHold === 'needs_correction';
  const state = usePairForm(initialFields, async fields => {
    if (needsCorrection && !hasChangedFields(initialFields, fields)) {
      confirmListing.mutate(undefined, { onSuccess: () => setIsSaved(true) });
    } else {
      editor.requestChanges(pickChangedFields(initialFields, fields));
    }
  });
  const isDirty =
    hasChangedFields(initialFields, state.draft) || state.uploads.unfinishedMessage !== undefined;
  const isPending = editor.mutation.isPending || confirmListing.isPending;
  const isSubmitted = isPending || isSaved;

  // An effect runs after DiscardGuard has rendered as inactive, so it cannot intercept `onSaved`.
  useEffect(() => {
    if (isSaved) {
      onSaved();
    }
  }, [isSaved, onSaved]);

  return (
    <>
      <PairForm
        shoe={{ ...pair.shoe, estimatedValueCents: pair.estimatedValueCents }}
        state={state}
        mutation={{ isPending, error: editor.mutation.error }}
        submitLabel={needsCorrection && !isDirty ? 'Confirm it as listed' : 'Save changes'}
        allowsMissingPhotos={pair.needsPhotos}
      >
        <ReturnCard pair={pair} />
      </PairForm>
      <OfferExpirySheet editor={editor} />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitted} />
    </>
  );
}
