import { useIsFocused } from '@react-navigation/native';
import type { PollingOptions } from '../../core/queries/usePagedQuery';

const REFETCH_INTERVAL_MS = 15_000;

/** Authenticators get no socket events, so a query refetches on focus and polls while focused. */
export function usePollingOptions(): PollingOptions {
  return { subscribed: useIsFocused(), staleTime: 0, refetchInterval: REFETCH_INTERVAL_MS };
}
