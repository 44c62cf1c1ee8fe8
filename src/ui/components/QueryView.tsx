import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  /** The request is waiting for a connection. */
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry(): void;
}): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title="That didn’t load" message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders cached or fresh data when there is any, otherwise the offline, error or loading state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        title="Not saved on this phone"
        message="This will load as soon as you’re back online."
      />
    );
  }
  if (query.error) {
    return <ErrorState message={query.error.message} onRetry={query.refetch} />;
  }
  return skeleton;
}
