import type { ReactElement } from 'react';
import { WILLINGNESS } from '../../../core/api/generated/constants';
import type { PairDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Text } from '../../../ui/components/Text';
import { getPairStatus } from '../pairStatus';
import { MarketDataRow, PairOverview } from './PairOverview';

function explainUnavailability(pair: PairDetail): string {
  if (pair.willingness === WILLINGNESS.untouchable) {
    return 'This pair is on show only. Its owner isn’t trading it.';
  }
  return pair.locked
    ? 'This pair is in a trade right now.'
    : 'This pair can’t be traded right now.';
}

interface MemberPairDetailProps {
  pair: PairDetail;
  onRefresh(): Promise<unknown>;
  onOpenOwner(): void;
  onOpenShoe(): void;
  onMakeOffer(): void;
}

export function MemberPairDetail({
  pair,
  onRefresh,
  onOpenOwner,
  onOpenShoe,
  onMakeOffer,
}: MemberPairDetailProps): ReactElement {
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <PairOverview pair={pair} />
        <Card>
          <Row gap={8}>
            <MemberIdentity member={pair.owner} onPress={onOpenOwner} />
            <Pill
              tone={pair.isRequestable ? 'success' : 'neutral'}
              label={getPairStatus(pair).label}
            />
          </Row>
        </Card>
        <MarketDataRow onPress={onOpenShoe} />
      </ScrollBody>
      <Footer>
        {!pair.isRequestable && (
          <Text variant="caption" colour="secondaryText" align="center">
            {explainUnavailability(pair)}
          </Text>
        )}
        <Button label="Make offer" disabled={!pair.isRequestable} onPress={onMakeOffer} />
      </Footer>
    </>
  );
}
