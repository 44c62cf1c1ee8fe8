import type { AppContext } from '../../context.js';
import { formatTimestamp } from '../../time.js';
import { listMatchingPairs } from '../matching/matching.service.js';
import { getActiveTrader } from '../members/members.service.js';
import { hasBlocked, isBlockedBetween } from './blocks.repository.js';
import { toCollector } from './collectors.service.js';
import type { MemberProfile } from './social.schemas.js';

export function getMemberProfile(
  context: AppContext,
  viewerId: string,
  userId: string,
): MemberProfile {
  const { db } = context;
  const member = getActiveTrader(context, userId);
  const canInteract = userId !== viewerId && !isBlockedBetween(db, viewerId, userId);
  const listMatchingItemIds = (closetOwnerId: string, wishlistOwnerId: string): string[] =>
    canInteract ? listMatchingPairs(db, closetOwnerId, wishlistOwnerId).map(pair => pair.id) : [];

  return {
    ...toCollector(context, member, viewerId),
    favouriteBrands: member.favouriteBrands,
    followingCount: member.followingCount,
    createdAt: formatTimestamp(member.createdAt),
    isBlocked: hasBlocked(db, viewerId, userId),
    canInteract,
    theirMatchingItemIds: listMatchingItemIds(userId, viewerId),
    myMatchingItemIds: listMatchingItemIds(viewerId, userId),
  };
}
