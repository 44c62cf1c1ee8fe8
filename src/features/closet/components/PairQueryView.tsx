import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { QueryView } from '../../../ui/components/QueryView';

interface PairQueryViewProps {
  query: UseQueryResult<PairDetail>;
  skeleton: ReactNode;
  onBack(): void;
  children(pair: PairDetail): ReactNode;
}

/** A 404 replaces cached data too, because the pair has been deleted or hidden since. */
export function PairQueryView({ onBack, ...props }: PairQueryViewProps): ReactElement {
  return props.query.error?.status === 404 ? (
    <EmptyState
      title="This pair isn’t listed"
      message="Its owner may have taken it out of their Closet."
    >
      <Button label="Go back" variant="secondary" onPress={onBack} />
    </EmptyState>
  ) : (
    <QueryView {...props} />
  );
}
