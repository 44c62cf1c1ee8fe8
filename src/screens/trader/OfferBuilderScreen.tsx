import type { ReactElement } from 'react';
import { OfferBuilder } from '../../features/offers/components/OfferBuilder';
import type { TraderScreenProps } from './routes';

export function OfferBuilderScreen({
  navigation,
  route,
}: TraderScreenProps<'OfferBuilder'>): ReactElement {
  const {
    toUserId,
    fromItemIds = [],
    toItemIds = [],
    cashCents = 0,
    cashPayer = 'none',
  } = route.params;
  return (
    <OfferBuilder
      initialDraft={{ toUserId, fromItemIds, toItemIds, cashCents, cashPayer }}
      onBack={navigation.goBack}
      onSent={() => navigation.popTo('Tabs', { screen: 'Trades', params: { segment: 'sent' } })}
      onAddPair={() => navigation.navigate('AddToCloset')}
    />
  );
}
