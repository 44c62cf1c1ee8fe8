import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WILLINGNESS } from '../../../core/api/generated/constants';
import type { PairDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Divider, Row } from '../../../ui/components/Layout';
import { ListCard } from '../../../ui/components/ListRow';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Text } from '../../../ui/components/Text';
import { getPairStatus } from '../pairStatus';
import { MarketDataRow } from './MarketDataRow';
import { PairOverview } from './PairOverview';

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
        <PairOverview
          pair={pair}
          statusPill={{
            tone: pair.isRequestable ? 'success' : 'neutral',
            label: getPairStatus(pair).label,
          }}
        />
        <ListCard>
          <Row style={styles.owner}>
            <MemberIdentity member={pair.owner} onPress={onOpenOwner} />
          </Row>
          <Divider />
          <MarketDataRow pair={pair} onPress={onOpenShoe} />
        </ListCard>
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

const styles = StyleSheet.create({
  owner: { paddingVertical: 12 },
});
