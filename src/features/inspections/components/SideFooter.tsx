import type { ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { Footer } from '../../../ui/components/Screen';
import { formatUsername } from '../../../ui/format/text';
import { FooterMessage } from '../../offers/components/FooterMessage';
import { receiveParcel } from '../inspections.service';
import { useInspectionMutation } from '../useInspection';
import type { SideSelectionProps } from './InspectionHeader';

export interface SideFooterCallbacks {
  onScan(): void;
  onDispatch(senderId: string): void;
}

type SideFooterProps = SideSelectionProps & SideFooterCallbacks;

function NextActions({
  inspection,
  side,
  onSelectSide,
  onScan,
  onDispatch,
}: SideFooterProps): ReactElement {
  const { userId, allowedActions } = side;
  const receive = useInspectionMutation({
    mutationFn: api => receiveParcel(api, { tradeId: inspection.id, userId }),
  });
  // A lost parcel can still be received, but that is not the expected next step.
  const isLost = side.inboundParcel?.status === 'lost';
  const receiveButton = allowedActions.includes('receive') && (
    <Button
      label="Mark received"
      icon="package-variant-closed-check"
      variant={isLost ? 'secondary' : 'primary'}
      isLoading={receive.isPending}
      requiresNetwork
      onPress={receive.mutate}
    />
  );

  if (receiveButton && !isLost) {
    return receiveButton;
  }
  if (allowedActions.includes('dispatch')) {
    return (
      <Button
        label={side.outboundParcel?.kind === 'return' ? 'Prepare return' : 'Prepare shipment'}
        icon="truck-outline"
        onPress={() => onDispatch(userId)}
      />
    );
  }
  const isSideFinished = side.dueAt === null;
  const queuedSide = inspection.sides.find(other => other.dueAt !== null);
  return (
    <>
      {receiveButton}
      {isSideFinished && queuedSide && !isLost && (
        <Button
          label={`Continue with ${formatUsername(queuedSide.member.username)}`}
          variant="secondary"
          onPress={() => onSelectSide(queuedSide.userId)}
        />
      )}
      <Button
        label="Scan next parcel"
        icon="qrcode-scan"
        variant={isSideFinished ? 'primary' : 'secondary'}
        onPress={onScan}
      />
    </>
  );
}

export function SideFooter(props: SideFooterProps): ReactElement {
  return (
    <Footer>
      <FooterMessage offlineAction="update this parcel" message={props.side.guidance} />
      <NextActions {...props} />
    </Footer>
  );
}
