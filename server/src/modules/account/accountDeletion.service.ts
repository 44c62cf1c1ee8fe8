import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { deleteUserIdempotencyRecords } from '../../http/idempotency.repository.js';
import { deleteAppleIdentities } from '../auth/apple.repository.js';
import { enqueueAppleRevocation } from '../auth/appleTokens.service.js';
import { deleteUserPasskeys } from '../auth/passkeys.repository.js';
import { revokeAllSessions } from '../auth/sessions.service.js';
import { withdrawMemberShoes } from '../catalogue/shoeWithdrawal.service.js';
import { deleteMemberCloset } from '../closet/closetRemoval.service.js';
import { deleteImportData } from '../imports/imports.service.js';
import { updateUser } from '../members/members.repository.js';
import { deleteMentions } from '../notifications/mentionDeletion.service.js';
import { deleteUserNotifications } from '../notifications/notifications.repository.js';
import { expireOffersOfMember } from '../offers/offerExpiry.service.js';
import { deleteSocialData } from '../social/socialDeletion.service.js';
import { deleteSupportData } from '../support/supportDeletion.service.js';
import { anonymiseTradeHistory } from '../trades/anonymisation.service.js';
import { listUnsettledTrades } from '../trades/trades.service.js';
import { deleteUserWishlist } from '../wishlist/wishlist.repository.js';
import type { DeletionBlocker } from './account.schemas.js';
import { deleteAddress } from './address.repository.js';
import { replaceAvatar } from './avatar.service.js';

export function listDeletionBlockers(context: AppContext, userId: string): DeletionBlocker[] {
  return listUnsettledTrades(context, userId).map(trade => ({
    tradeId: trade.id,
    code: trade.code,
    statusLabel: trade.statusPill.label,
  }));
}

/** Removes the member's personal data. The anonymised row stays, because trades refer to it. */
export function deleteAccount(context: AppContext, user: UserRow): void {
  const { db, clock } = context;
  const [blocker] = listDeletionBlockers(context, user.id);
  if (blocker) {
    throw new ApiError(
      409,
      'active_trade',
      `Trade ${blocker.code} is still active. You can delete your account once its parcels and money are settled.`,
    );
  }

  expireOffersOfMember(context, user.id);
  replaceAvatar(context, user, null);
  deleteMemberCloset(context, user.id);
  deleteUserWishlist(db, user.id);
  withdrawMemberShoes(context, user.id);
  deleteImportData(context, user.id);
  deleteSocialData(context, user.id);
  deleteSupportData(context, user.id);
  deleteAddress(db, user.id);
  deleteUserPasskeys(db, user.id);
  deleteAppleIdentities(db, user.id);
  enqueueAppleRevocation(context, user.id);
  updateUser(db, user.id, {
    email: null,
    username: null,
    sizeUS: null,
    favouriteBrands: [],
    pushToken: null,
    deletedAt: clock.getTime(),
  });
  anonymiseTradeHistory(context, user.id);
  deleteUserNotifications(db, user.id);
  if (user.username !== null) {
    deleteMentions(context, user.username);
  }
  deleteUserIdempotencyRecords(db, user.id);
  revokeAllSessions(context, user.id);
}
