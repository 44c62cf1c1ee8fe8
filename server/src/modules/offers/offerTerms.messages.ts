import { formatMoney } from '../../money.js';
import { formatSize } from '../catalogue/sizes.rules.js';
import type { Offer, OfferChange } from './offers.schemas.js';
import type { PairSnapshot } from './pairSnapshot.schemas.js';

/** An offer's terms, to be worded for the member on `viewerSide`. */
type ViewerTerms = Pick<Offer, 'fromItems' | 'toItems' | 'cashCents' | 'cashPayer' | 'viewerSide'>;

type Owner = 'your' | 'their';

const OWNERS: Owner[] = ['your', 'their'];

function getOwnerPairs(terms: ViewerTerms, owner: Owner): PairSnapshot[] {
  const senderOwner = terms.viewerSide === 'from' ? 'your' : 'their';
  return owner === senderOwner ? terms.fromItems : terms.toItems;
}

export function describePair({ shoe, sizeUS }: Pick<PairSnapshot, 'shoe' | 'sizeUS'>): string {
  return `${shoe.name} (US\u00A0${formatSize(sizeUS, shoe.sizeCategory)})`;
}

function describeOwnerPairs(terms: ViewerTerms, owner: Owner): string {
  const pairs = getOwnerPairs(terms, owner);
  const [firstPair] = pairs;
  return `${owner} ${firstPair && pairs.length === 1 ? describePair(firstPair) : `${pairs.length} pairs`}`;
}

function describeCash({ cashCents, cashPayer, viewerSide }: ViewerTerms): string {
  if (cashPayer === 'none') {
    return 'No cash';
  }
  return `${cashPayer === viewerSide ? 'You' : 'They'} add ${formatMoney(cashCents)}`;
}

export function describeTerms(terms: ViewerTerms): string {
  return `Trade ${describeOwnerPairs(terms, 'your')} for ${describeOwnerPairs(terms, 'their')}. ${describeCash(terms)}.`;
}

function subtractPairs(pairs: PairSnapshot[], excludedPairs: PairSnapshot[]): PairSnapshot[] {
  return pairs.filter(pair => !excludedPairs.some(excluded => excluded.itemId === pair.itemId));
}

export function describeChanges(previous: ViewerTerms, current: ViewerTerms): OfferChange[] {
  const changes: OfferChange[] = [];
  for (const owner of OWNERS) {
    const previousPairs = getOwnerPairs(previous, owner);
    const currentPairs = getOwnerPairs(current, owner);
    for (const pair of subtractPairs(currentPairs, previousPairs)) {
      changes.push({ type: 'pair_added', description: `Added ${owner} ${describePair(pair)}` });
    }
    for (const pair of subtractPairs(previousPairs, currentPairs)) {
      changes.push({ type: 'pair_removed', description: `Removed ${owner} ${describePair(pair)}` });
    }
  }
  const previousCash = describeCash(previous);
  const currentCash = describeCash(current);
  if (currentCash !== previousCash) {
    changes.push({
      type: 'cash_changed',
      description: `${currentCash} (before: ${previousCash.toLowerCase()})`,
    });
  }
  return changes;
}
