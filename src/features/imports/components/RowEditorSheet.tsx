import { useState, type ReactElement } from 'react';
import { MAX_FLAW_NOTE_LENGTH } from '../../../core/api/generated/constants';
import type { ImportRow } from '../../../core/api/generated/types';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import type { RowChanges } from '../corrections';
import type { Preview } from '../useImportDraft';
import { RowFields } from './RowFields';
import { ShoeChoices } from './ShoeChoices';

type RowHandler = (row: ImportRow, changes: RowChanges) => void;

interface RowEditorSheetProps {
  controller: SheetController<ImportRow>;
  shoesById: Preview['shoesById'];
  onSave: RowHandler;
  onSearchCatalogue: RowHandler;
  onAddUnlistedShoe: RowHandler;
}

/** Unsaved changes are still there when the sheet reopens for the same row. */
export function RowEditorSheet({
  controller,
  shoesById,
  onSave,
  onSearchCatalogue,
  onAddUnlistedShoe,
}: RowEditorSheetProps): ReactElement {
  const row = controller.value;
  const [edit, setEdit] = useState<{ row?: ImportRow; changes: RowChanges }>({ changes: {} });
  const changes = edit.row === row ? edit.changes : {};

  function addChanges(additions: RowChanges): void {
    setEdit({ row, changes: { ...changes, ...additions } });
  }

  async function closeEditor(handleRow: RowHandler, additions?: RowChanges): Promise<void> {
    await controller.closeSheet();
    if (row) {
      handleRow(row, { ...changes, ...additions });
    }
  }

  const isInvalid = (changes.flawNote?.length ?? 0) > MAX_FLAW_NOTE_LENGTH;
  const footer =
    row?.status === 'skipped' ? (
      <Button
        label="Save and include"
        disabled={isInvalid}
        onPress={() => closeEditor(onSave, { isIncluded: true })}
      />
    ) : (
      <ButtonRow>
        <Button
          label="Skip row"
          disabled={isInvalid}
          variant="secondary"

          onPress={() => closeEditor(onSave, { isIncluded: false })}
        />
        <Button
          label="Save"
          disabled={isInvalid}

          onPress={() => closeEditor(onSave)}
        />
      </ButtonRow>
    );

  return (
    <Sheet controller={controller} title={row && `Row ${row.row}`} footer={footer}>
      {row && (
        <>
          <ShoeChoices
            row={row}
            selectedShoeId={changes.shoeId ?? row.shoeId}
            shoesById={shoesById}
            onSelect={shoeId => addChanges({ shoeId })}
            onSearchCatalogue={() => closeEditor(onSearchCatalogue)}
            onAddUnlistedShoe={() => closeEditor(onAddUnlistedShoe)}
          />
          <RowFields row={{ ...row, ...changes }} shoesById={shoesById} onChange={addChanges} />
        </>
      )}
    </Sheet>
  );
}
