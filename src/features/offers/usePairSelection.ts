import { useCallback, useMemo, useState } from 'react';
import { MAX_PAIRS_PER_SIDE } from '../../core/api/generated/constants';
import type { PairSnapshot } from '../../core/api/generated/types';
import { deduplicatePairs } from './offerTerms';

export interface PairSelection {
  pairs: PairSnapshot[];
  initialPairs: PairSnapshot[];
  isChanged: boolean;
  isFull: boolean;
  /** Stable across renders, so a memoised list cell can take it as a prop. */
  setPairSelected(pair: PairSnapshot, isSelected: boolean): void;
}

type SelectionEdits = ReadonlyMap<string, { pair: PairSnapshot; isSelected: boolean }>;

/** One side's pairs. Edits are stored apart from `initialPairs`, which can load after the first edit. */
export function usePairSelection(initialPairs: PairSnapshot[]): PairSelection {
  const [edits, setEdits] = useState<SelectionEdits>(new Map());
  const setPairSelected = useCallback(
    (pair: PairSnapshot, isSelected: boolean) =>
      setEdits(previousEdits => new Map(previousEdits).set(pair.itemId, { pair, isSelected })),
    [],
  );

  return useMemo(() => {
    const editedPairs = [...edits.values()].map(edit => edit.pair);
    const pairs = deduplicatePairs([...initialPairs, ...editedPairs]).filter(
      pair => edits.get(pair.itemId)?.isSelected ?? true,
    );
    return {
      pairs,
      initialPairs,
      isChanged:
        pairs.length !== initialPairs.length ||
        pairs.some((pair, index) => pair.itemId !== initialPairs[index]?.itemId),
      isFull: pairs.length >= MAX_PAIRS_PER_SIDE,
      setPairSelected,
    };
  }, [edits, initialPairs, setPairSelected]);
}
