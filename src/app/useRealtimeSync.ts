import { useEffect } from 'react';
import { invalidateScopes, type QueryScope } from '../core/queries/queryRoots';
import type { RealtimeEvent } from '../core/realtime/RealtimeClient';
import { closetKeys } from '../features/closet/closet.keys';
import { tradeListKeys } from '../features/trade-list/tradeList.keys';
import { useIsOnline } from '../ui/hooks/useIsOnline';
import type { SessionScope } from './sessionScope';

/** An accepted offer also sends `trade.updated`. */
const OFFER_SCOPES: QueryScope[] = ['offers', tradeListKeys.actionCounts, closetKeys.pairs];

const STALE_SCOPES_BY_EVENT: Record<RealtimeEvent['type'], QueryScope[]> = {
  // Events sent while the socket was closed are not replayed.
  ready: ['trades', 'offers', 'inspections', 'notifications', 'support'],
  // The refetch gets a 401 if the session has really ended.
  rejected: ['account'],
  'trade.updated': ['trades', 'inspections', 'closet', 'wishlist', 'market', 'account'],
  'offer.received': OFFER_SCOPES,
  'offer.updated': OFFER_SCOPES,
  'support.message': ['support'],
  'notification.created': ['notifications'],
};

/** Keeps the socket open while online, and invalidates the queries that each event makes stale. */
export function useRealtimeSync({ realtime, queryClient }: SessionScope): void {
  const isOnline = useIsOnline();

  useEffect(
    () =>
      realtime.addListener(event =>
        invalidateScopes(queryClient, STALE_SCOPES_BY_EVENT[event.type] ?? []),
      ),
    [realtime, queryClient],
  );

  useEffect(() => {
    if (isOnline) {
      realtime.openSocket();
    }
    return () => realtime.closeSocket();
  }, [realtime, isOnline]);
}
