import type { MemberProfile } from '../../core/api/generated/types';
import type { FollowListName } from './social.service';

/** The navigation that a profile's screen provides. */
export interface ProfileActions {
  openPair(itemId: string): void;
  openShoe(shoeId: string): void;
  openFollowList(listName: FollowListName): void;
  openOfferBuilder(profile: MemberProfile): void;
  openAddToCloset(): void;
  openAddToWishlist(): void;
}
