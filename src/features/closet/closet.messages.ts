import { WILLINGNESS } from '../../core/api/generated/constants';
import type { ClosetItem, Condition, PairOffer, Willingness } from '../../core/api/generated/types';
import type { SheetOption } from '../../ui/components/OptionSheet';
import { formatEstimate } from '../../ui/format/money';
import { formatUsername, joinDetails } from '../../ui/format/text';
import { formatSizeWithScale } from '../catalogue/sizes';

export const CONDITION_LABELS: Record<Condition, string> = {
  deadstock: 'Deadstock',
  used: 'Lightly used',
};

export const CONDITION_OPTIONS: SheetOption<Condition>[] = [
  { value: 'deadstock', label: CONDITION_LABELS.deadstock, detail: 'Brand new and never worn.' },
  {
    value: 'used',
    label: CONDITION_LABELS.used,
    detail: 'Worn a few times. Needs your own photos.',
  },
];

export const WILLINGNESS_LABELS: Record<Willingness, string> = {
  [WILLINGNESS.open]: 'Open',
  [WILLINGNESS.maybe]: 'Maybe',
  [WILLINGNESS.untouchable]: 'Untouchable',
};

export const WILLINGNESS_DETAILS: Record<Willingness, string> = {
  [WILLINGNESS.open]: 'Ready to trade. Collectors can ask for it.',
  [WILLINGNESS.maybe]: 'For the right offer. Collectors can ask for it.',
  [WILLINGNESS.untouchable]: 'On show only. Nobody can ask for it.',
};

export const WILLINGNESS_OPTIONS: SheetOption<Willingness>[] = Object.values(WILLINGNESS).map(
  value => ({ value, label: WILLINGNESS_LABELS[value], detail: WILLINGNESS_DETAILS[value] }),
);

export const MISSING_SIZE_MESSAGE = 'Choose the size on the box.';

export function describeBox(hasBox: boolean): string {
  return hasBox ? 'With box' : 'No box';
}

type DescribedPair = Pick<ClosetItem, 'shoe' | 'sizeUS' | 'condition'>;

export function listPairDetails(pair: DescribedPair): string[] {
  return [
    formatSizeWithScale(pair.sizeUS, pair.shoe.sizeCategory),
    CONDITION_LABELS[pair.condition],
  ];
}

/** "US 10.5 · Deadstock". */
export function describePair(pair: DescribedPair): string {
  return joinDetails(...listPairDetails(pair));
}

/** Undefined for a shoe that awaits approval, which has no estimate yet. */
export function formatKnownEstimate(cents: number): string | undefined {
  return cents > 0 ? formatEstimate(cents) : undefined;
}

/** "Offer from @ana". */
export function describeOffer(offer: PairOffer): string {
  return `Offer ${offer.isReceived ? 'from' : 'to'} ${formatUsername(offer.counterparty.username)}`;
}
