import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { Chip, ChipScroller } from '../../../ui/components/Chip';
import { EmptyState } from '../../../ui/components/EmptyState';
import type { IconName } from '../../../ui/components/Icon';
import { Row } from '../../../ui/components/Layout';
import { Toolbar } from '../../../ui/components/Screen';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import type { OfferSegment } from '../../offers/offers.service';
import type { TradeSegment } from '../tradeList.service';
import { useActionCounts } from '../useTradeList';
import { OfferList } from './OfferList';
import { TradeList } from './TradeList';

type ListName = OfferSegment | TradeSegment;
type OverviewSegment = Exclude<ListName, 'closed'>;

const EMPTY_STATES: Record<ListName, { icon: IconName; title: string; message: string }> = {
  received: {
    icon: 'tray-arrow-down',
    title: 'No offers to answer',
    message: 'Collectors can ask for any pair you mark Open or Maybe. Or make the first move.',
  },
  sent: {
    icon: 'send-outline',
    title: 'No offers out',
    message: 'Find a shoe you want, see who owns it and send them an offer.',
  },
  active: {
    icon: 'package-variant-closed',
    title: 'No trades under way',
    message: 'Once an offer is accepted, you follow it here from payment to your door.',
  },
  history: {
    icon: 'history',
    title: 'No finished trades yet',
    message: 'Completed, refunded and cancelled trades are kept here.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'No closed offers',
    message: 'Declined, cancelled and expired offers are kept here.',
  },
};

const HISTORY_FILTERS = [
  { listName: 'history', label: 'Finished trades' },
  { listName: 'closed', label: 'Closed offers' },
] as const;

interface TradesOverviewProps {
  segment: OverviewSegment;
  onSegmentChange(segment: OverviewSegment): void;
  onOpenOffer(offerId: string): void;
  onOpenTrade(tradeId: string): void;
  onFindShoes(): void;
}

export function TradesOverview({
  segment,
  onSegmentChange,
  onOpenOffer,
  onOpenTrade,
  onFindShoes,
}: TradesOverviewProps): ReactElement {
  const { offerCount, tradeCount } = useActionCounts();
  const [historyListName, setHistoryListName] = useState<ListName>('history');
  const listName = segment === 'history' ? historyListName : segment;
  const emptyState = (
    <EmptyState {...EMPTY_STATES[listName]}>
      <Button label="Find a pair to trade for" onPress={onFindShoes} />
    </EmptyState>
  );

  return (
    <>
      <Toolbar>
        <SegmentedControl<OverviewSegment>
          label="Offers and trades"
          segments={[
            { value: 'received', label: 'Received', badgeCount: offerCount },
            { value: 'sent', label: 'Sent' },
            { value: 'active', label: 'Active', badgeCount: tradeCount },
            { value: 'history', label: 'History' },
          ]}
          value={segment}
          onChange={onSegmentChange}
        />
        {segment === 'history' && (
          <ChipScroller>
            <Row role="radiogroup" aria-label="Show" gap={8}>
              {HISTORY_FILTERS.map(filter => (
                <Chip
                  key={filter.listName}
                  role="radio"
                  label={filter.label}
                  isSelected={filter.listName === listName}
                  onPress={() => setHistoryListName(filter.listName)}
                />
              ))}
            </Row>
          </ChipScroller>
        )}
      </Toolbar>
      {listName === 'active' || listName === 'history' ? (
        <TradeList
          key={listName}
          segment={listName}
          emptyState={emptyState}
          onOpenTrade={onOpenTrade}
        />
      ) : (
        <OfferList
          key={listName}
          segment={listName}
          emptyState={emptyState}
          onOpenOffer={onOpenOffer}
        />
      )}
    </>
  );
}
