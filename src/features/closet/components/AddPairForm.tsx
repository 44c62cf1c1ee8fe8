import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { Shoe } from '../../../core/api/generated/types';
import { useDraft, type DraftState } from '../../../stores/drafts.store';
import { Button } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { Row } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { useCurrentUser } from '../../account/useAccount';
import { createDefaultValues, hasChangedFields, type PairDraft } from '../pairForm';
import { useAddPair } from '../useClosetMutations';
import { usePairForm } from '../usePairForm';
import { PairForm, PairFormSkeleton } from './PairForm';
import { ApprovalNotice } from './PairNotices';
import type { PairPreset } from './QuickAddSheet';

interface AddPairFormProps {
  shoe: Shoe;
  preset: PairPreset;
  onAdded(): void;
}

function DraftPairForm({
  shoe,
  preset,
  onAdded,
  draftState: { draft: storedDraft, saveDraft, clearDraft },
  onReset,
}: AddPairFormProps & { draftState: DraftState<PairDraft>; onReset(): void }): ReactElement {
  const defaultValues = createDefaultValues(useCurrentUser(), shoe, preset);
  const [isRestored] = useState(storedDraft !== null);
  const [initialDraft] = useState<PairDraft>(
    storedDraft?.values ?? { ...defaultValues, photoUrls: [] },
  );
  const addPair = useAddPair();
  const state = usePairForm(initialDraft, async fields => {
    await addPair.mutateAsync({ ...fields, shoeId: shoe.id });
    clearDraft();
    onAdded();
  });

  const { draft, uploads } = state;
  const lastSavedDraft = useRef(initialDraft);
  useEffect(() => {
    if (hasChangedFields(lastSavedDraft.current, draft)) {
      lastSavedDraft.current = draft;
      saveDraft(draft);
    }
  }, [draft, saveDraft]);

  return (
    <>
      <PairForm shoe={shoe} state={state} mutation={addPair} submitLabel="Add to Closet">
        {isRestored && (
          <Notice icon="history" message="We kept what you entered last time.">
            <Row>
              <Button label="Start over" isCompact variant="secondary" onPress={onReset} />
            </Row>
          </Notice>
        )}
        {shoe.status === 'pending' && <ApprovalNotice shoe={shoe} />}
      </PairForm>
      {/* The draft holds everything except photos that have not been uploaded. */}
      <DiscardGuard hasUnsavedChanges={uploads.unfinishedMessage !== undefined} />
    </>
  );
}

/** The full form for a new pair. Its draft is kept per shoe until the pair is added. */
export function AddPairForm(props: AddPairFormProps): ReactElement {
  const draftState = useDraft<PairDraft>(`add-pair:${props.shoe.id}`);
  const [resetCount, setResetCount] = useState(0);

  function resetForm(): void {
    draftState.clearDraft();
    setResetCount(resetCount + 1);
  }

  return draftState.isRestoring ? (
    <PairFormSkeleton />
  ) : (
    <DraftPairForm key={resetCount} draftState={draftState} onReset={resetForm} {...props} />
  );
}
