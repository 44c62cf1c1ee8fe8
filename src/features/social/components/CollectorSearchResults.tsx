import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Section } from '../../../ui/components/Layout';
import { useCollectorSearch, useSuggestedCollectors } from '../useCollectors';
import { CollectorList } from './CollectorList';

interface CollectorSearchResultsProps {
  /** Trimmed and debounced. While it is empty, the list holds suggested collectors. */
  query: string;
  onOpenMember(userId: string): void;
}

function SuggestionList({ onOpenMember }: CollectorSearchResultsProps): ReactElement {
  const suggestions = useSuggestedCollectors();
  return (
    <CollectorList
      query={suggestions}
      header={suggestions.data?.length ? <Section title="Collectors to follow" /> : undefined}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title="Find a collector"
          message="Type a username to see their Closet and Wishlist."
        />
      }
      onOpenMember={onOpenMember}
    />
  );
}

function MatchList({ query, onOpenMember }: CollectorSearchResultsProps): ReactElement {
  const matches = useCollectorSearch(query);
  return (
    <CollectorList
      query={matches}
      emptyState={
        <EmptyState
          isCompact
          title="No collectors found"
          message="Check the spelling, or try the first few letters of their username."
        />
      }
      onOpenMember={onOpenMember}
    />
  );
}

export function CollectorSearchResults(props: CollectorSearchResultsProps): ReactElement {
  return props.query === '' ? <SuggestionList {...props} /> : <MatchList {...props} />;
}
