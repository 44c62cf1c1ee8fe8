import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import type { ClosetItem } from '../../core/api/generated/types';
import { toggleValue } from '../../ui/toggleValue';

export interface PairSelection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  setSelectedIds(itemIds: string[] | null): void;
  /** Also enters selection mode. Stable across renders. */
  toggleItem(item: ClosetItem): void;
}

export function usePairSelection(): PairSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const toggleItem = useCallback(
    (item: ClosetItem) => setSelectedIds(ids => toggleValue(ids ?? [], item.id)),
    [],
  );

  // Android's back button leaves selection mode before it leaves the tab.
  const isSelecting = selectedIds !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return { selectedIds, setSelectedIds, toggleItem };
}
