import { type ReactElement } from 'react';
import type { Trade } from '../../../core/api/generated/types';
import { Section } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatAmount } from '../../../ui/format/money';
import { formatCount } from '../../../ui/format/text';
import { PairRow } from '../../closet/components/PairRow';
import { getTradeSides } from '../../trades/tradeSides';

/** What the payer gets, in one row however many pairs there are, which keeps the total in view. */
export function CheckoutSummary({ trade }: { trade: Trade }): ReactElement {
  const { otherSide } = getTradeSides(trade);
  const [firstPair, ...otherPairs] = otherSide.pairs;
  return (
    <Section title="You get" gap={8}>
      {firstPair && (
        <PairRow pair={firstPair} imageSize={60}>
          {otherPairs.length > 0 && (
            <Text variant="captionStrong">and {formatCount(otherPairs.length, 'more pair')}</Text>
          )}
        </PairRow>
      )}
      {trade.cashPayerId === otherSide.userId && (
        <Text variant="caption" colour="secondaryText">
          Plus {formatAmount(trade.cashCents)} cash, paid to you when the trade completes.
        </Text>
      )}
    </Section>
  );
}
