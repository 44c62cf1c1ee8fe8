import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from './Button';
import { Column } from './Layout';
import { ErrorNotice, OfflineNote } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  controller: SheetProps['controller'];
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet once the action has succeeded. */
  onConfirm(): void;
  isDestructive?: boolean;
  /** The write that `onConfirm` starts. The sheet shows its progress and error, and needs a connection. */
  mutation?: { isPending: boolean; error: Error | null; reset(): void };
}

export function ConfirmSheet({
  controller,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  onConfirm,
  isDestructive,
  mutation,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  // Resetting a mutation that is still pending would drop its callbacks.
  function clearError(): void {
    if (mutation?.error) {
      mutation.reset();
    }
  }

  return (
    <Sheet controller={controller} title={title} onClose={clearError}>
      <Text colour="secondaryText">{message}</Text>
      {children}
      {mutation && <ErrorNotice error={mutation.error} />}
      <Column gap={8}>
        {mutation && <OfflineNote action="continue" />}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={mutation?.isPending}
          requiresNetwork={mutation !== undefined}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" onPress={controller.closeSheet} />
      </Column>
    </Sheet>
  );
}
