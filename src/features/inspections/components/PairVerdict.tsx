import type { ReactElement } from 'react';
import type { InspectionPair, InspectionSide } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Divider, Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { EvidenceDetails } from '../../trades/components/EvidenceDetails';
import { canFailPair, canPassPair } from '../inspectionSides';
import { VerdictButtons } from './VerdictButtons';

export interface VerdictActions {
  /** The pair whose pass request is in flight. */
  passingItemId: string | undefined;
  onPass(pair: InspectionPair): void;
  onFail(pair: InspectionPair): void;
}

interface PairVerdictProps extends VerdictActions {
  side: InspectionSide;
  pair: InspectionPair;
}

/** A pair's verdict, or the controls that record one. */
export function PairVerdict({
  side,
  pair,
  passingItemId,
  onPass,
  onFail,
}: PairVerdictProps): ReactElement | null {
  if (pair.evidence) {
    return (
      <>
        <Divider />
        <Pill label="Did not pass" tone="danger" icon="close" />
        <EvidenceDetails evidence={pair.evidence} review={side.review} />
      </>
    );
  }
  if (pair.authResult === 'pass') {
    return (
      <Row wraps gap={8} justify="space-between">
        <Pill label="Passed" tone="success" icon="check-decagram" />
        {canFailPair(side, pair) && (
          <Button label="Change to fail" variant="muted" isCompact onPress={() => onFail(pair)} />
        )}
      </Row>
    );
  }
  return canPassPair(side, pair) ? (
    <VerdictButtons
      shoeName={pair.shoe.name}
      isPassing={passingItemId === pair.itemId}
      onPass={() => onPass(pair)}
      onFail={() => onFail(pair)}
    />
  ) : null;
}
