import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Inspection, InspectionPair } from '../../../core/api/generated/types';
import { useSheet } from '../../../ui/components/Sheet';
import { recordVerdict } from '../inspections.service';
import { canFailPair, findDefaultSide } from '../inspectionSides';
import { useFailDrafts, type FailDrafts } from '../useFailDrafts';
import { useInspectionMutation } from '../useInspection';
import { FailForm } from './FailForm';
import { FailSheet, type UnconfirmedFail } from './FailSheet';
import type { SideSelectionProps } from './InspectionHeader';
import { InspectionSkeleton } from './InspectionSkeleton';
import { SideOverview, type InspectionCallbacks } from './SideOverview';

interface SideInspectionProps extends SideSelectionProps {
  failDrafts: FailDrafts;
  callbacks: InspectionCallbacks;
}

/** The side's overview, or the fail form of one of its pairs. */
function SideInspection({
  failDrafts,
  callbacks,
  ...selection
}: SideInspectionProps): ReactElement {
  const { inspection, side } = selection;
  const { activeDraft } = failDrafts;
  const sender = { tradeId: inspection.id, userId: side.userId };
  const failSheet = useSheet<UnconfirmedFail>();
  const passPair = useInspectionMutation({
    mutationFn: (api, { itemId }: InspectionPair) =>
      recordVerdict(api, sender, { itemId, result: 'pass' }),
  });
  const failingPair = side.pairs.find(
    pair => pair.itemId === activeDraft?.itemId && canFailPair(side, pair),
  );

  return (
    <>
      {activeDraft && failingPair ? (
        <FailForm
          {...selection}
          pair={failingPair}
          draft={activeDraft}
          onChange={failDrafts.updateDraft}
          onClose={failDrafts.closeDraft}
          onPass={() => {
            failDrafts.closeDraft();
            passPair.mutate(failingPair);
          }}
          onSubmit={draft => {
            Keyboard.dismiss();
            failSheet.openSheet({ side, pair: failingPair, draft });
          }}
        />
      ) : (
        <SideOverview
          {...selection}
          callbacks={callbacks}
          verdictActions={{
            passingItemId: passPair.isPending ? passPair.variables.itemId : undefined,
            onPass: passPair.mutate,
            onFail: pair => failDrafts.openDraft(pair.itemId),
          }}
        />
      )}
      <FailSheet controller={failSheet} sender={sender} onRecorded={failDrafts.deleteDraft} />
    </>
  );
}

interface InspectionViewProps extends InspectionCallbacks {
  inspection: Inspection;
  /** The sender that the scanned code or queue entry identified. */
  initialUserId: string | null | undefined;
}

export function InspectionView({
  inspection,
  initialUserId,
  ...callbacks
}: InspectionViewProps): ReactElement {
  const failDrafts = useFailDrafts(inspection.id);
  const [selectedUserId, setSelectedUserId] = useState(
    initialUserId ?? findDefaultSide(inspection)?.userId,
  );
  const side =
    inspection.sides.find(({ userId }) => userId === selectedUserId) ?? inspection.sides[0];

  return side && !failDrafts.isRestoring ? (
    <SideInspection
      key={side.userId}
      inspection={inspection}
      side={side}
      failDrafts={failDrafts}
      callbacks={callbacks}
      onSelectSide={setSelectedUserId}
    />
  ) : (
    <InspectionSkeleton />
  );
}
