import type { SuggestedOffer } from '../../core/api/generated/types';

/** The navigation that the Feed's screen provides. */
export interface FeedActions {
  openMember(userId: string): void;
  openShoe(shoeId: string): void;
  openPair(itemId: string): void;
  openOfferBuilder(offer: SuggestedOffer): void;
  openAddToCloset(): void;
  openCollectorSearch(): void;
}
