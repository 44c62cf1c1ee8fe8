import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { SideKey } from '../../db/schema/trades.js';
import { ApiError } from '../../http/ApiError.js';
import { findClosetItem, updateClosetItemRow } from '../closet/closet.repository.js';
import { attachMedia } from '../media/media.service.js';
import { updateUser } from '../members/members.repository.js';
import { isReceived } from '../shipments/shipments.rules.js';
import { listLockedItemIds } from '../trades/itemLocks.repository.js';
import { updateTradeAndDrain } from '../trades/settlement.service.js';
import { recordSideEvent } from '../trades/tradeEvents.service.js';
import { getSide, type SideState, type TradeState } from '../trades/tradeState.rules.js';
import { canInspect } from './inspectionActions.rules.js';
import type { PairVerdict } from './inspectionInput.schemas.js';
import { insertVerdict } from './verdicts.repository.js';
import { findVerdict, hasFailed } from './verdicts.rules.js';

function isAlreadyRecorded(side: SideState, { itemId, result, reason }: PairVerdict): boolean {
  const verdict = findVerdict(side, itemId);
  return verdict?.result === result && (result === 'pass' || verdict.reason === reason);
}

function assertVerdictAllowed(state: TradeState, side: SideState, itemId: string): void {
  if (!isReceived(side)) {
    throw new ApiError(
      409,
      'parcel_not_received',
      'Mark this parcel received before you inspect it.',
    );
  }
  if (findVerdict(side, itemId)?.result === 'fail') {
    throw new ApiError(409, 'fail_is_final', 'A fail is final. The sender can ask for a review.');
  }
  if (!canInspect(state, side)) {
    throw new ApiError(
      409,
      'inspection_closed',
      'Verdicts can’t change once a parcel is dispatched or a review is requested.',
    );
  }
}

function holdFailedPair(
  { db }: AppContext,
  side: SideState,
  { itemId, reason }: PairVerdict,
): void {
  const isFlagged =
    reason === 'not_authentic' || findClosetItem(db, itemId)?.inspectionHold === 'flagged';
  if (listLockedItemIds(db, side).includes(itemId)) {
    const inspectionHold = isFlagged ? 'flagged' : 'needs_correction';
    updateClosetItemRow(db, itemId, { inspectionHold, verifiedAt: null });
  }
}

function recordVerdict(
  context: AppContext,
  state: TradeState,
  side: SideState,
  verdict: PairVerdict & { authenticatorId: string },
): void {
  const { itemId, result, authenticatorId } = verdict;
  const pair = side.pairs.find(candidate => candidate.itemId === itemId);
  if (!pair) {
    throw new ApiError(422, 'unknown_pair', 'That pair isn’t in this side’s parcel.', 'items');
  }
  assertVerdictAllowed(state, side, itemId);

  const isFail = result === 'fail';
  const photoUrls = isFail ? [...new Set(verdict.photoUrls)] : [];
  attachMedia(context, authenticatorId, photoUrls, 'evidence', side.userId);
  insertVerdict(context.db, {
    id: createId(),
    tradeId: side.tradeId,
    userId: side.userId,
    itemId,
    result,
    reason: (isFail && verdict.reason) || null,
    note: verdict.note || null,
    photoUrls,
    authenticatorId,
    createdAt: context.clock.getTime(),
  });
  const note = `${pair.snapshot.shoe.name} ${isFail ? 'did not pass' : 'passed'}`;
  recordSideEvent(context, side, 'verdict_recorded', { note, authenticatorId });
  if (isFail) {
    holdFailedPair(context, side, verdict);
  }
}

/** `items` may cover some of the side's pairs. One that is already recorded changes nothing. */
export function recordVerdicts(
  context: AppContext,
  authenticatorId: string,
  { tradeId, userId }: SideKey,
  { items }: { items: PairVerdict[] },
): Promise<void> {
  return updateTradeAndDrain(context, tradeId, state => {
    const side = getSide(state, userId);
    items
      .filter(verdict => !isAlreadyRecorded(side, verdict))
      .forEach(verdict => recordVerdict(context, state, side, { ...verdict, authenticatorId }));
    if (!hasFailed(side) && items.some(verdict => verdict.result === 'fail')) {
      updateUser(context.db, userId, { standingFailCount: side.user.standingFailCount + 1 });
    }
  });
}
