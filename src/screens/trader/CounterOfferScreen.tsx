import type { ReactElement } from 'react';
import { OfferBuilder } from '../../features/offers/components/OfferBuilder';
import { OfferBuilderSkeleton } from '../../features/offers/components/OfferBuilderSkeleton';
import { createDraftFromOffer } from '../../features/offers/offerTerms';
import { useOffer } from '../../features/offers/useOffers';
import { QueryView } from '../../ui/components/QueryView';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function CounterOfferScreen({
  navigation,
  route,
}: TraderScreenProps<'CounterOffer'>): ReactElement {
  const query = useOffer(route.params.offerId);
  if (!query.data) {
    return (
      <Screen title="New counter" onBack={navigation.goBack}>
        <QueryView query={query} skeleton={<OfferBuilderSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <OfferBuilder
      initialDraft={{ ...createDraftFromOffer(query.data), parentOfferId: query.data.id }}
      onBack={navigation.goBack}
      onSent={() => navigation.popTo('Tabs', { screen: 'Trades', params: { segment: 'sent' } })}
      onAddPair={() => navigation.navigate('AddToCloset')}
    />
  );
}
