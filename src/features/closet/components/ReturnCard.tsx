import type { ReactElement } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { Text } from '../../../ui/components/Text';
import { formatDate } from '../../../ui/format/time';
import { PhotoStrip } from '../../media/components/PhotoStrip';

function describeNextStep(pair: PairDetail): string {
  if (pair.inspectionHold === 'flagged') {
    return 'Only you can see this pair, and it can’t be offered. The trade shows whether you can ask for a second opinion.';
  }
  if (pair.locked) {
    return 'Once it’s delivered, correct or confirm the listing to trade it again.';
  }
  if (pair.latestFail?.reason === 'wrong_shoe') {
    return 'If it’s a different shoe, delete this pair and add the right one. Otherwise confirm the listing.';
  }
  return 'Correct or confirm the listing to trade it again.';
}

interface ReturnCardProps {
  pair: PairDetail;
  onOpenTrade?(tradeId: string): void;
}

/** Why a pair came back from inspection. Renders nothing for any other pair. */
export function ReturnCard({ pair, onOpenTrade }: ReturnCardProps): ReactElement | null {
  const fail = pair.latestFail;
  if (!fail || !pair.inspectionHold) {
    return null;
  }
  return (
    <Card>
      <Row wraps gap={8} justify="space-between">
        <Pill
          tone="danger"
          icon="keyboard-return"
          label={pair.locked ? 'Why it’s coming back' : 'Why it came back'}
        />
        <Text variant="caption" colour="secondaryText">
          {formatDate(fail.at)}
        </Text>
      </Row>
      <Column gap={2}>
        <Text variant="bodyStrong">{fail.reasonLabel}</Text>
        <Text>{fail.note}</Text>
      </Column>
      <PhotoStrip urls={fail.photoUrls} label="Inspection photo" isPrivate />
      <Text variant="caption" colour="secondaryText">
        {describeNextStep(pair)}
      </Text>
      {onOpenTrade && !pair.locked && (
        <Button
          label="View the trade"
          variant="muted"
          isCompact
          onPress={() => onOpenTrade(fail.tradeId)}
        />
      )}
    </Card>
  );
}
