import type { AppContext } from '../../context.js';
import { archiveClosetItems } from '../closet/closetRemoval.service.js';
import { clearPersonalDetails, listArchivedTradeItems } from './anonymisation.repository.js';

/**
 * For account deletion, once the member has no unsettled trade and before their uploads expire.
 * Label files and claim links need no step: they are removed when a parcel or payout settles.
 */
export function anonymiseTradeHistory(context: AppContext, userId: string): void {
  clearPersonalDetails(context.db, userId);
  // A lost pair keeps its photos and flaw note until now, in case its parcel is found.
  archiveClosetItems(context, listArchivedTradeItems(context.db, userId));
}
