import type { ReactElement } from 'react';
import type { ClosetItem } from '../../../core/api/generated/types';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatKnownEstimate } from '../../closet/closet.messages';
import { PairRow } from '../../closet/components/PairRow';
import { getPairStatus } from '../../closet/pairStatus';

export const FEED_IMAGE_SIZE = 96;

interface FeedPairRowProps {
  pair: ClosetItem;
  onOpenPair(itemId: string): void;
}

export function FeedPairRow({ pair, onOpenPair }: FeedPairRowProps): ReactElement {
  return (
    <PairRow pair={pair} imageSize={FEED_IMAGE_SIZE} onPress={() => onOpenPair(pair.id)}>
      <Text variant="captionStrong">
        {joinDetails(formatKnownEstimate(pair.estimatedValueCents), getPairStatus(pair).label)}
      </Text>
    </PairRow>
  );
}
