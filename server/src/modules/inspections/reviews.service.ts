import type { AppContext } from '../../context.js';
import type { VerdictRow } from '../../db/schema/inspections.js';
import type { SideKey } from '../../db/schema/trades.js';
import { ApiError } from '../../http/ApiError.js';
import { findClosetItem, updateClosetItemRow } from '../closet/closet.repository.js';
import { updateUser } from '../members/members.repository.js';
import { REVIEW_MESSAGES } from '../trades/labels.messages.js';
import { updateTrade, updateTradeAndDrain } from '../trades/settlement.service.js';
import { notifySide, recordSideEvent } from '../trades/tradeEvents.service.js';
import { getSide, type SideState } from '../trades/tradeState.rules.js';
import type { ReviewDecision } from './inspectionInput.schemas.js';
import { insertReview, listStandingFails, updateReview } from './verdicts.repository.js';
import {
  canDecideReview,
  canRequestReview,
  hasPendingReview,
  listFails,
  REVIEW_WINDOW_DAYS,
} from './verdicts.rules.js';

export function requestReview(
  context: AppContext,
  { tradeId, userId }: SideKey,
  message?: string | null,
): void {
  const requestedAt = context.clock.getTime();
  updateTrade(context, tradeId, state => {
    const side = getSide(state, userId);
    if (!canRequestReview(side, requestedAt)) {
      throw new ApiError(
        409,
        'review_unavailable',
        `You can ask for one review, within ${REVIEW_WINDOW_DAYS} days of a pair not passing.`,
      );
    }
    insertReview(context.db, { tradeId, userId, message: message || null, requestedAt });
    recordSideEvent(context, side, 'review_requested');
  });
}

/** A hold that another trade's standing fail also justifies stays. */
function releaseHold({ db }: AppContext, { id, itemId }: VerdictRow): void {
  const standingFails = listStandingFails(db, itemId);
  const staysFlagged = standingFails.some(fail => fail.reason === 'not_authentic');
  if (findClosetItem(db, itemId)?.inspectionHold && !staysFlagged) {
    const hasNewerFail = standingFails.some(fail => fail.id > id);
    updateClosetItemRow(db, itemId, { inspectionHold: hasNewerFail ? 'needs_correction' : null });
  }
}

function assertReviewable(side: SideState, authenticatorId: string): void {
  if (!hasPendingReview(side)) {
    throw new ApiError(
      409,
      'review_not_pending',
      'This side has no review waiting for a decision.',
    );
  }
  if (!canDecideReview(side, authenticatorId)) {
    throw new ApiError(409, 'own_verdict', 'A different authenticator must review your verdict.');
  }
}

export function decideReview(
  context: AppContext,
  authenticatorId: string,
  { tradeId, userId }: SideKey,
  { outcome, note }: ReviewDecision,
): Promise<void> {
  const { db, clock } = context;
  return updateTradeAndDrain(context, tradeId, state => {
    const side = getSide(state, userId);
    if (side.review?.outcome === outcome) {
      return;
    }
    assertReviewable(side, authenticatorId);
    const decidedAt = clock.getTime();
    updateReview(db, side, { outcome, decisionNote: note, authenticatorId, decidedAt });
    if (outcome === 'overturned') {
      updateUser(db, userId, { standingFailCount: side.user.standingFailCount - 1 });
      listFails(side).forEach(fail => releaseHold(context, fail));
    }
    const { statusPill, explanation } = REVIEW_MESSAGES[outcome];
    recordSideEvent(context, side, 'review_decided', { note: statusPill.label, authenticatorId });
    notifySide(context, side, { title: 'Your review is decided', body: explanation });
  });
}
