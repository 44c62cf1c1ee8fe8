import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import type { SheetController } from '../../../ui/components/Sheet';
import { useToast } from '../../../ui/components/Toast';
import { formatCount } from '../../../ui/format/text';
import { formatUndoResult } from '../imports.messages';
import { useUndoImport } from '../useImports';

export interface UndoTarget {
  id: string;
  pairCount: number;
}

interface UndoImportSheetProps {
  controller: SheetController<UndoTarget>;
  onUndone?(): void;
}

export function UndoImportSheet({ controller, onUndone }: UndoImportSheetProps): ReactElement {
  const showToast = useToast();
  const target = controller.value;
  const undo = useUndoImport(async result => {
    await controller.closeSheet();
    showToast(formatUndoResult(result));
    onUndone?.();
  });

  return (
    <ConfirmSheet
      controller={controller}
      title="Undo this import?"
      message="Its pairs leave your Closet, with any photos and notes you’ve added to them. Pairs in an offer or a trade stay."
      confirmLabel={`Remove ${formatCount(target?.pairCount ?? 0, 'pair')}`}
      isDestructive
      mutation={undo}
      onConfirm={() => target && undo.mutate(target.id)}
    />
  );
}
