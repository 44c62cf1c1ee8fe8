import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../../ui/components/EmptyState';
import { QueryView } from '../../../ui/components/QueryView';

interface ParticipantQueryViewProps<Data> {
  subject: 'offer' | 'trade';
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** A link to other members' offer or trade gets a 404, which a retry cannot fix. */
export function ParticipantQueryView<Data>({
  subject,
  ...props
}: ParticipantQueryViewProps<Data>): ReactElement {
  return props.query.error?.status === 404 ? (
    <EmptyState
      icon="swap-horizontal"
      title={`We can’t find this ${subject}`}
      message="Only its two traders can open it. Check that you’re signed in to the right account."
    />
  ) : (
    <QueryView {...props} />
  );
}
