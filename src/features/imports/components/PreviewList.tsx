import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportRow, Shoe } from '../../../core/api/generated/types';
import { Column } from '../../../ui/components/Layout';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { useToast } from '../../../ui/components/Toast';
import { formatCount, formatNumber } from '../../../ui/format/text';
import { GUTTER } from '../../../ui/tokens';
import { SizeSheet } from '../../catalogue/components/SizeField';
import { listRepeatedCorrections, type RowChanges } from '../corrections';
import { getSizeCategory } from '../rowShoes';
import type { ImportDraft, Preview } from '../useImportDraft';
import { BulkQuestions } from './BulkQuestions';
import { FileCard } from './FileCard';
import { PreviewRow } from './PreviewRow';
import { ProblemCard } from './ProblemCard';
import { RowEditorSheet } from './RowEditorSheet';

/** Asks another screen for the shoe of a row. */
export interface ShoeRequest {
  source: ImportRow['source'];
  onChoose(shoe: Shoe): void;
}

export interface ShoeRequestHandlers {
  onSearchCatalogue(request: ShoeRequest): void;
  onAddUnlistedShoe(request: ShoeRequest): void;
}

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'ready', label: 'Ready' },
  { value: 'error', label: 'To fix' },
] as const;

type RowFilter = (typeof FILTERS)[number]['value'];

function groupRows(rows: ImportRow[]): Record<RowFilter | 'skipped', ImportRow[]> {
  const error = rows.filter(row => row.status === 'error');
  const skipped = rows.filter(row => row.status === 'skipped');
  const ready = rows.filter(row => row.status === 'ready');
  return { all: [...error, ...skipped, ...ready], error, skipped, ready };
}

function formatHeadline({ ready, error, skipped }: ReturnType<typeof groupRows>): string {
  return [
    `${formatNumber(ready.length)} ready`,
    error.length > 0 && `${formatNumber(error.length)} to fix`,
    skipped.length > 0 && `${formatNumber(skipped.length)}\u00a0skipped`,
  ]
    .filter(Boolean)
    .join(', ');
}

interface PreviewListProps extends ShoeRequestHandlers {
  fileName: string;
  preview: Preview;
  draft: ImportDraft;
  onChangeFile(): void;
}

export function PreviewList({
  fileName,
  preview,
  draft,
  onChangeFile,
  onSearchCatalogue,
  onAddUnlistedShoe,
}: PreviewListProps): ReactElement {
  const showToast = useToast();
  const editorSheet = useSheet<ImportRow>();
  const sizeSheet = useSheet<ImportRow>();
  const [filter, setFilter] = useState<RowFilter>('all');
  const groups = useMemo(() => groupRows(preview.rows), [preview.rows]);
  const { shoesById } = preview;

  function changeRow(row: ImportRow, changes: RowChanges): void {
    const repeatedCorrections = listRepeatedCorrections(preview.rows, row, changes);
    draft.addCorrections([{ row: row.row, ...changes }, ...repeatedCorrections]);
    const otherRowCount = new Set(repeatedCorrections.map(correction => correction.row)).size;
    if (otherRowCount > 0) {
      showToast(`Also applied to ${formatCount(otherRowCount, 'row')} like it`);
    }
  }

  function createShoeRequest(row: ImportRow, changes?: RowChanges): ShoeRequest {
    return {
      source: { ...row.source, ...row.proposedShoe },
      onChoose: shoe => changeRow(row, { ...changes, shoeId: shoe.id }),
    };
  }

  function renderRow({ item: row }: { item: ImportRow }): ReactElement {
    const props = {
      row,
      shoe: shoesById.get(row.shoeId),
      isPending: draft.pendingRows.has(row.row),
      onEdit: () => editorSheet.openSheet(row),
      onChange: (changes: RowChanges) => changeRow(row, changes),
    };
    return row.status === 'error' ? (
      <ProblemCard
        {...props}
        suggestedShoe={shoesById.get(row.suggestedShoeIds[0])}
        onPickSize={() => sizeSheet.openSheet(row)}
        onSearchCatalogue={() => onSearchCatalogue(createShoeRequest(row))}
        onAddUnlistedShoe={() => onAddUnlistedShoe(createShoeRequest(row))}
      />
    ) : (
      <PreviewRow {...props} />
    );
  }

  return (
    <>
      <FlashList
        data={groups[filter]}
        renderItem={renderRow}
        keyExtractor={row => String(row.row)}
        getItemType={row => row.status}
        // The default would follow a fixed row to its new position, away from the next problem.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap={12} style={styles.header}>
            <FileCard
              fileName={fileName}
              preview={preview}
              draft={draft}
              onChangeFile={onChangeFile}
            />
            <Text role="heading" aria-live="polite" variant="title">
              {formatHeadline(groups)}
            </Text>
            <BulkQuestions rows={preview.rows} draft={draft} />
            <SegmentedControl
              label="Rows"
              segments={FILTERS.map(({ value, label }) => ({
                value,
                label: `${label} · ${formatNumber(groups[value].length)}`,
              }))}
              value={filter}
              onChange={setFilter}
            />
          </Column>
        }
        ListEmptyComponent={
          <Text colour="secondaryText" align="center" style={styles.emptyMessage}>
            {filter === 'error'
              ? 'Nothing left to fix.'
              : 'No row is ready yet. Fix or include a row to import it.'}
          </Text>
        }
      />
      <RowEditorSheet
        controller={editorSheet}
        shoesById={shoesById}
        onSave={changeRow}
        onSearchCatalogue={(row, changes) => onSearchCatalogue(createShoeRequest(row, changes))}
        onAddUnlistedShoe={(row, changes) => onAddUnlistedShoe(createShoeRequest(row, changes))}
      />
      <SizeSheet
        controller={sizeSheet}
        sizeCategory={getSizeCategory(sizeSheet.value, shoesById)}
        value={null}
        onChange={sizeUS => sizeSheet.value && changeRow(sizeSheet.value, { sizeUS })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 16 },
  header: { paddingBottom: 12 },
  emptyMessage: { paddingVertical: 28 },
});
