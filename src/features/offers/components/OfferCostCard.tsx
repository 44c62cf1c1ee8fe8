import type { ReactElement } from 'react';
import type { Offer } from '../../../core/api/generated/types';
import { AmountRow } from '../../../ui/components/AmountRow';
import { Card, Divider } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';

/** What the viewer would pay. Only a pending offer has a cost. */
export function OfferCostCard({ offer }: { offer: Offer }): ReactElement | null {
  const { cashCents, cashPayer, viewerSide, viewerCost } = offer;
  if (!viewerCost) {
    return null;
  }
  const isViewerPayer = cashPayer === viewerSide;
  return (
    <Card gap={10}>
      {cashCents > 0 && (
        <AmountRow
          label={isViewerPayer ? 'Cash you add' : 'Cash they add'}
          amountCents={cashCents}
        />
      )}
      {cashCents > 0 && !isViewerPayer && (
        <>
          <Text variant="caption" colour="secondaryText">
            Paid to you when the trade completes.
          </Text>
          <Divider />
        </>
      )}
      <AmountRow label="Authentication and shipping" amountCents={viewerCost.feeCents} />
      <AmountRow label="You pay if accepted" amountCents={viewerCost.totalCents} isTotal />
    </Card>
  );
}
