import type { ReactElement } from 'react';
import { FAIL_REASONS } from '../../../core/api/generated/constants';
import type { InspectionPair, InspectionSide } from '../../../core/api/generated/types';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Card, Column } from '../../../ui/components/Layout';
import type { SheetController } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { formatCount, formatUsername } from '../../../ui/format/text';
import { PairRow } from '../../closet/components/PairRow';
import { recordVerdict, type SideKey } from '../inspections.service';
import type { FailDraft } from '../useFailDrafts';
import { useInspectionMutation } from '../useInspection';

/** A snapshot, so that the sheet's text does not change while it animates out. */
export interface UnconfirmedFail {
  side: InspectionSide;
  pair: InspectionPair;
  draft: FailDraft;
}

function FailSummary({ side, pair, draft }: UnconfirmedFail): ReactElement {
  const reason = FAIL_REASONS.find(({ value }) => value === draft.reason);
  return (
    <Card>
      <PairRow pair={pair} imageSize={52} />
      <Column gap={2}>
        <Text variant="caption" colour="secondaryText">
          {formatUsername(side.member.username)} sees this, with{' '}
          {formatCount(draft.photoUrls.length, 'photo')}:
        </Text>
        <Text variant="bodyStrong">{reason?.description}</Text>
        <Text colour="secondaryText">{draft.note}</Text>
      </Column>
    </Card>
  );
}

interface FailSheetProps {
  controller: SheetController<UnconfirmedFail>;
  sender: SideKey;
  onRecorded(itemId: string): void;
}

export function FailSheet({ controller, sender, onRecorded }: FailSheetProps): ReactElement {
  const fail = controller.value;
  const failPair = useInspectionMutation({
    mutationFn: (api, draft: FailDraft) => recordVerdict(api, sender, { ...draft, result: 'fail' }),
    successMessage: 'Fail recorded',
    errorDisplay: 'inline',
  });

  function confirmFail({ draft }: UnconfirmedFail): void {
    failPair.mutate(draft, {
      onSuccess() {
        onRecorded(draft.itemId);
        controller.closeSheet();
      },
    });
  }

  return (
    <ConfirmSheet
      controller={controller}
      title="Fail this pair?"
      message={[...(fail?.side.failConsequences ?? []), 'A fail can’t be undone.'].join(' ')}
      confirmLabel="Confirm fail"
      cancelLabel="Keep editing"
      isDestructive
      mutation={failPair}
      onConfirm={() => fail && confirmFail(fail)}
    >
      {fail && <FailSummary {...fail} />}
    </ConfirmSheet>
  );
}
