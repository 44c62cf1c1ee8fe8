import type { TypedFastBitSet } from 'typedfastbitset';
import type { Database } from '../../db/database.js';
import { listBlockedUserIds } from '../social/blocks.repository.js';
import {
  decodeMemberKey,
  encodeMemberKey,
  getOwnerKey,
  type ListingKey,
  type MemberKey,
} from './listingKeys.js';
import { listListings, getRequestableKeys, listWishlistKeys } from './matching.repository.js';
import { findInterestedMembers } from './matching.service.js';
import type { SizeKey } from './sizeKeys.js';

type ListingPredicate = (listing: ListingKey) => boolean;

/** Other members' listings as one viewer sees them. It caches, so create one per request. */
export class ListingMatcher {
  private readonly hiddenOwnerKeys: Set<MemberKey>;
  private offeredKeySet?: Set<SizeKey>;
  private interestedMembers?: TypedFastBitSet;

  constructor(
    private readonly db: Database,
    readonly viewerId: string,
    private readonly swapKey?: SizeKey,
  ) {
    this.hiddenOwnerKeys = new Set(
      [viewerId, ...listBlockedUserIds(db, viewerId)].map(encodeMemberKey),
    );
  }

  /** The sizes that the viewer would give: `swapKey`, or else those of their requestable pairs. */
  get offeredKeys(): ReadonlySet<SizeKey> {
    const { db, viewerId, swapKey } = this;
    this.offeredKeySet ??=
      swapKey === undefined ? getRequestableKeys(db, viewerId) : new Set([swapKey]);
    return this.offeredKeySet;
  }

  /** True for the viewer, and for a member on either side of a block with the viewer. */
  isHidden(memberKey: MemberKey): boolean {
    return this.hiddenOwnerKeys.has(memberKey);
  }

  /** The offered sizes that are on the member's Wishlist. */
  listMatchingKeys(memberId: string): SizeKey[] {
    return this.isInterested(encodeMemberKey(memberId))
      ? listWishlistKeys(this.db, memberId).filter(key => this.offeredKeys.has(key))
      : [];
  }

  /** Tests whether the owner of a listing in `sizeKey` wants an offered size for it. */
  createMutualPredicate(sizeKey: SizeKey): ListingPredicate {
    // The viewer's copy of the same shoe and size is no match, since that trade changes nothing.
    const sameSizeMembers = findInterestedMembers(
      this.db,
      this.offeredKeys.has(sizeKey) ? [sizeKey] : [],
    );
    return listing => {
      const ownerKey = getOwnerKey(listing);
      return sameSizeMembers.has(ownerKey)
        ? this.listMatchingKeys(decodeMemberKey(ownerKey)).some(key => key !== sizeKey)
        : this.isInterested(ownerKey);
    };
  }

  /** The newest `limit` listings in `sizeKey` that the viewer can request and that pass `predicate`. */
  findListings(sizeKey: SizeKey, limit = Infinity, predicate?: ListingPredicate): ListingKey[] {
    const listings: ListingKey[] = [];
    for (const listing of listListings(this.db, sizeKey)) {
      if (listings.length >= limit) {
        break;
      }
      if ((!predicate || predicate(listing)) && !this.isHidden(getOwnerKey(listing))) {
        listings.push(listing);
      }
    }
    return listings;
  }

  private isInterested(memberKey: MemberKey): boolean {
    this.interestedMembers ??= findInterestedMembers(this.db, this.offeredKeys);
    return this.interestedMembers.has(memberKey);
  }
}
