import type {
  ImportField,
  ImportRow,
  ImportUndoResult,
  Shoe,
} from '../../core/api/generated/types';
import { formatCount, joinDetails } from '../../ui/format/text';
import { formatSizeWithScale } from '../catalogue/sizes';
import {
  CONDITION_LABELS,
  CONDITION_OPTIONS,
  describeBox,
  WILLINGNESS_LABELS,
  WILLINGNESS_OPTIONS,
} from '../closet/closet.messages';

export const IMPORT_TITLE = 'Import pairs';

export const FIELD_LABELS: Record<ImportField, string> = {
  sku: 'SKU',
  name: 'Name',
  size: 'Size',
  condition: 'Condition',
  box: 'Box',
  willingness: 'Willingness',
  quantity: 'Quantity',
  brand: 'Brand',
  colourway: 'Colourway',
  flawNote: 'Flaw note',
  sold: 'Sold',
};

export const ATTRIBUTE_CHOICES = {
  condition: { label: FIELD_LABELS.condition, options: CONDITION_OPTIONS },
  hasBox: {
    label: FIELD_LABELS.box,
    options: [true, false].map(value => ({ value, label: describeBox(value) })),
  },
  willingness: { label: FIELD_LABELS.willingness, options: WILLINGNESS_OPTIONS },
};

export const SKIP_REASON_LABELS: Record<NonNullable<ImportRow['skipReason']>, string> = {
  member: 'Skipped by you',
  duplicate: 'Already in your Closet',
  sold: 'Marked as sold',
  zero_quantity: 'The quantity is 0',
  heading: 'Looks like a heading',
};

/** The shoe as the member's file describes it. */
export function formatSource({ source }: ImportRow): string {
  return joinDetails(source.name, source.colourway, source.sku);
}

export function formatRowDetails(row: ImportRow, shoe: Pick<Shoe, 'sizeCategory'>): string {
  return joinDetails(
    row.isUnlisted && 'Unlisted',
    row.sizeUS !== null && formatSizeWithScale(row.sizeUS, shoe.sizeCategory),
    row.condition && CONDITION_LABELS[row.condition],
    row.hasBox === false && describeBox(row.hasBox),
    row.willingness && WILLINGNESS_LABELS[row.willingness],
    row.quantity !== null && row.quantity > 1 && `${row.quantity}\u00a0pairs`,
  );
}

export function formatUndoResult({ removedCount, keptCount }: ImportUndoResult): string {
  const removal = `Removed ${formatCount(removedCount, 'pair')}.`;
  return keptCount > 0
    ? `${removal} Kept ${formatCount(keptCount, 'pair')} in an offer or trade.`
    : removal;
}
