import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { Trade } from '../../../core/api/generated/types';
import { EmptyState } from '../../../ui/components/EmptyState';
import { QueryView } from '../../../ui/components/QueryView';

interface TradeQueryViewProps {
  query: UseQueryResult<Trade>;
  skeleton: ReactNode;
  children(trade: Trade): ReactNode;
}

/** A link to another member's trade gets a 404, which a retry cannot fix. */
export function TradeQueryView(props: TradeQueryViewProps): ReactElement {
  return props.query.error?.status === 404 ? (
    <EmptyState
      icon="swap-horizontal"
      title="We can’t find this trade"
      message="Only its two traders can open it. Check that you’re signed in to the right account."
    />
  ) : (
    <QueryView {...props} />
  );
}
