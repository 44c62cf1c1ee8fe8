import { useState, type ReactElement } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { hasChangedFields, pickChangedFields, toPairFields } from '../pairForm';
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
  const editor = usePairEditor(pair, onSaved);
  const state = usePairForm(initialFields, async fields =>
    editor.requestChanges(pickChangedFields(initialFields, fields)),
  );
  const isDirty =
    hasChangedFields(initialFields, state.draft) || state.uploads.unfinishedMessage !== undefined;
  const isSubmitted = editor.mutation.isPending || editor.mutation.isSuccess;

  return (
    <>
      <PairForm
        shoe={pair.shoe}
        state={state}
        mutation={editor.mutation}
        submitLabel="Save changes"
        allowsMissingPhotos={pair.needsPhotos}
      >
        <ReturnCard pair={pair} />
      </PairForm>
      <OfferExpirySheet editor={editor} />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitted} />
    </>
  );
}
