import type { ReactElement } from 'react';
import type { Trade, TradeAction, TradePair } from '../../../core/api/generated/types';
import { Button, type ButtonProps } from '../../../ui/components/Button';
import { Footer } from '../../../ui/components/Screen';
import { formatAmount } from '../../../ui/format/money';
import { getTradeSides } from '../tradeSides';
import { ClaimPayoutButton, LabelButton } from './LinkButtons';
import { PairActionButton } from './PairActionButton';

export interface TradeFooterCallbacks {
  onPay(): void;
  onEditAddress(): void;
  onCorrectListing(pair: TradePair): void;
  onFindOwners(pair: TradePair): void;
  onOpenCloset(): void;
  onGetHelp(): void;
}

type TradeFooterProps = TradeFooterCallbacks & { trade: Trade; onConfirmReceipt(): void };

/** These render in the card that they concern. */
const INLINE_ACTIONS: TradeAction[] = ['confirm_receipt', 'request_review', 'change_address'];

function ActionButton({
  action,
  variant,
  trade,
  ...callbacks
}: TradeFooterProps & Pick<ButtonProps, 'variant'> & { action: TradeAction }): ReactElement | null {
  const { ownSide, otherSide } = getTradeSides(trade);

  switch (action) {
    case 'pay':
      return (
        <Button
          label={`Check out · ${formatAmount(trade.amountDueCents)}`}
          variant={variant}
          onPress={callbacks.onPay}
        />
      );
    case 'view_label':
      return <LabelButton trade={trade} variant={variant} />;
    case 'confirm_address':
      return (
        <Button
          label={trade.address ? 'Confirm your address' : 'Add your address'}
          variant={variant}
          onPress={callbacks.onEditAddress}
        />
      );
    case 'claim_payout':
      return <ClaimPayoutButton trade={trade} variant={variant} />;
    case 'correct_listing':
      return (
        <PairActionButton
          label="Correct the listing"
          variant={variant}
          pairs={ownSide.pairs.filter(pair => trade.correctableItemIds.includes(pair.itemId))}
          onSelectPair={callbacks.onCorrectListing}
        />
      );
    case 'find_another_owner':
      return (
        <PairActionButton
          label="Find another owner"
          variant={variant}
          pairs={otherSide.pairs}
          onSelectPair={callbacks.onFindOwners}
        />
      );
    default:
      return null;
  }
}

/** The allowed actions in the server's order, or else the natural next step of an outcome. */
export function TradeFooter(props: TradeFooterProps): ReactElement | null {
  const { trade, onGetHelp, onOpenCloset, onConfirmReceipt } = props;
  const actions = trade.allowedActions.filter(action => !INLINE_ACTIONS.includes(action));

  if (actions.length > 0) {
    return (
      <Footer>
        {actions.map((action, index) => (
          <ActionButton
            key={action}
            action={action}
            variant={index === 0 ? 'primary' : 'plain'}
            {...props}
          />
        ))}
      </Footer>
    );
  }
  if (trade.situation === 'onward_in_transit') {
    return (
      <Footer>
        <Button label="My parcel has arrived" variant="secondary" onPress={onConfirmReceipt} />
      </Footer>
    );
  }
  if (getTradeSides(trade).ownSide.authResult === 'fail') {
    return (
      <Footer>
        <Button label="Get help with this result" variant="secondary" onPress={onGetHelp} />
      </Footer>
    );
  }
  return trade.situation === 'complete' ? (
    <Footer>
      <Button label="Open your Closet" onPress={onOpenCloset} />
    </Footer>
  ) : null;
}
