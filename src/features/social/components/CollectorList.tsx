import type { ReactElement } from 'react';
import type { Collector } from '../../../core/api/generated/types';
import { PagedList, type PagedQuery } from '../../../ui/components/PagedList';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { CollectorRow } from './CollectorRow';

interface CollectorListProps {
  query: PagedQuery<Collector>;
  emptyState: ReactElement;
  header?: ReactElement;
  onOpenMember(userId: string): void;
}

export function CollectorList({ onOpenMember, ...props }: CollectorListProps): ReactElement {
  return (
    <PagedList
      getKey={collector => collector.id}
      renderItem={collector => <CollectorRow collector={collector} onOpenMember={onOpenMember} />}
      skeleton={<ListSkeleton imageSize={44} isImageRound />}
      {...props}
    />
  );
}
