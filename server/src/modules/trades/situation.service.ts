import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context.js';
import { hasFailed } from '../inspections/verdicts.rules.js';
import { describeSituation } from './situation.messages.js';
import { isSettledForSide, type Situation } from './situation.rules.js';
import { needsAction } from './tradeActions.rules.js';
import { notifySide } from './tradeEvents.service.js';
import { updateTradeSide } from './trades.repository.js';
import type { SideState, TradeState } from './tradeState.rules.js';

/** Progress with no deadline, money or return in it, which is not e-mailed. */
const INBOX_ONLY_SITUATIONS: Situation[] = [
  'inbound_in_transit',
  'in_inspection',
  'awaiting_other_pair',
  'onward_pending',
  'onward_delivered',
];

/** The member is notified whenever this key changes. */
function getNotificationKey(
  state: TradeState,
  side: SideState,
  situation: Situation,
): string | null {
  switch (situation) {
    case 'payment_processing':
      return side.notificationKey;
    case 'payment_due':
      return `${situation}:${state.trade.deadlineAt}`;
    default:
      return hasFailed(side) ? `${situation}:failed` : situation;
  }
}

/** Stores the side's entry in its member's trade list, and notifies them of a new situation. */
export function reportSituation(context: AppContext, state: TradeState, side: SideState): void {
  const { situation, statusPill, headline, explanation } = describeSituation(state, side);
  const changes = {
    statusPill,
    headline,
    needsAction: needsAction(state, side),
    isSettled: isSettledForSide(state, side),
    notificationKey: getNotificationKey(state, side, situation),
  };
  if (!isDeepStrictEqual({ ...side, ...changes }, side)) {
    updateTradeSide(context.db, side, changes);
  }
  if (changes.notificationKey !== side.notificationKey && side.user.deletedAt === null) {
    notifySide(context, side, {
      // A return's headline can stay the same at dispatch, so the notification names the change.
      title: situation === 'return_in_transit' ? 'Your return has shipped' : headline,
      body: explanation,
      delivery: INBOX_ONLY_SITUATIONS.includes(situation) ? 'inbox' : 'essential',
    });
  }
}
