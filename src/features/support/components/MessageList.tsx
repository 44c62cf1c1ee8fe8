import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import type { SupportMessage } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column } from '../../../ui/components/Layout';
import type { PagedQuery } from '../../../ui/components/PagedList';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { useColours } from '../../../ui/theme';
import { GUTTER, radii } from '../../../ui/tokens';
import { MessageBubble } from './MessageBubble';

export function MessageListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[62, 84, 42, 62].map((height, index) => (
        <Column key={index} align={index % 2 === 0 ? 'flex-end' : 'flex-start'}>
          <SkeletonBlock width="70%" height={height} radius={radii.card} />
        </Column>
      ))}
    </Skeleton>
  );
}

function renderMessage({ item }: ListRenderItemInfo<SupportMessage>): ReactElement {
  return <MessageBubble message={item} />;
}

interface MessageListProps {
  query: PagedQuery<SupportMessage>;
  /** Rendered under the newest message. */
  outboxBubbles: ReactElement[];
  ref: Ref<FlatList<SupportMessage>>;
}

/** Inverted, so it opens at the newest message and keeps it in view when the keyboard opens. */
export function MessageList({ query, outboxBubbles, ref }: MessageListProps): ReactElement {
  const colours = useColours();
  return (
    <FlatList
      ref={ref}
      inverted
      aria-label="Messages"
      data={query.data}
      renderItem={renderMessage}
      onEndReached={query.isFetchNextPageError ? undefined : query.fetchNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<>{outboxBubbles}</>}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading earlier messages" color={colours.accent} />
          )}
          {query.isFetchNextPageError && (
            <Button
              label="Couldn’t load earlier messages. Try again"
              variant="secondary"
              onPress={query.fetchNextPage}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
