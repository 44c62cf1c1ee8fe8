import { useEffect } from 'react';
import { invalidateScopes, type QueryScope } from '../core/queries/queryRoots';
import type { RealtimeEvent } from '../core/realtime/RealtimeClient';
import { OFFER_SCOPES } from '../features/offers/offers.keys';
import { useIsOnline } from '../ui/hooks/useIsOnline';
import type { SessionScope } from './sessionScope';

const STALE_SCOPES_BY_EVENT: Record<RealtimeEvent['type'], QueryScope[]> = {
  // Events sent while the socket was closed are not replayed.
  ready: ['trades', 'offers', 'inspections', 'notifications', 'support'],
  // The refetch gets a 401 if the session has really ended.
  rejected: ['account'],
  'trade.updated': ['trades', 'inspections', 'closet', 'wishlist', 'market', 'account'],
  'offer.received': OFFER_SCOPES,
  // An accepted offer also sends `trade.updated`.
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
