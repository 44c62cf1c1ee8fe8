import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColours } from '../theme';
import { useIsOnline } from './useIsOnline';

/** Pull to refresh. The spinner follows the gesture only, not background refetches. */
export function useRefreshControl(
  refetch?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const colours = useColours();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    refetch?.().finally(() => setIsRefreshing(false));
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colours.accent}
        colors={[colours.accent]}
      />
    )
  );
}
