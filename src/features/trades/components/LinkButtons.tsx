import type { ReactElement } from 'react';
import type { Trade } from '../../../core/api/generated/types';
import { Button, type ButtonProps } from '../../../ui/components/Button';
import { OfflineNote } from '../../../ui/components/Notice';
import { useOpenClaimLink, useOpenLabel } from '../useTradeLinks';

interface LinkButtonProps extends Pick<ButtonProps, 'variant'> {
  trade: Trade;
}

export function LabelButton({ trade, variant }: LinkButtonProps): ReactElement {
  const openLabel = useOpenLabel(trade.code);
  return (
    <>
      <OfflineNote action="open your label" />
      <Button
        label="Open prepaid label"
        icon="printer-outline"
        variant={variant}
        isLoading={openLabel.isPending}
        requiresNetwork
        onPress={() => trade.labelUrl && openLabel.mutate(trade.labelUrl)}
      />
    </>
  );
}

export function ClaimPayoutButton({ trade, variant }: LinkButtonProps): ReactElement {
  const openClaimLink = useOpenClaimLink();
  const claimUrl = trade.payouts.find(payout => payout.claimUrl)?.claimUrl;
  return (
    <>
      <OfflineNote action="claim your payout" />
      <Button
        label="Claim your payout"
        icon="open-in-new"
        variant={variant}
        requiresNetwork
        onPress={() => claimUrl && openClaimLink.mutate(claimUrl)}
      />
    </>
  );
}
