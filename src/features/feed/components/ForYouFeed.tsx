import type { ReactElement } from 'react';
import type { ForYouItem } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Column } from '../../../ui/components/Layout';
import { PagedList } from '../../../ui/components/PagedList';
import { SwapCardsSkeleton } from '../../../ui/components/SwapPreview';
import { Text } from '../../../ui/components/Text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { ShoeListTitle } from '../../catalogue/components/ShoeListTitle';
import { ShoeRow } from '../../catalogue/components/ShoeRow';
import { SuggestedCollectors } from '../../social/components/SuggestedCollectors';
import type { FeedActions } from '../FeedActions';
import { useForYouFeed } from '../useFeeds';
import { MatchCard } from './MatchCard';

const ADD_PAIR_MESSAGE = 'Add pairs you’d trade and we’ll line up offers that are ready to send.';

function AddPairPrompt({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={12} style={styles.prompt}>
      <Column gap={4}>
        <Text role="heading" variant="heading">
          Find your next trade
        </Text>
        <Text colour="secondaryText">{ADD_PAIR_MESSAGE}</Text>
      </Column>
      <Button label="Add a pair to trade" onPress={onPress} />
    </Column>
  );
}

export function ForYouFeed({ actions }: { actions: FeedActions }): ReactElement {
  const styles = useStyles();
  const feed = useForYouFeed();
  const items = feed.data ?? [];
  const needsPairs = items.length > 0 && !items.some(item => item.type === 'match' && item.offer);
  const firstShoeId = items.find(item => item.type === 'shoe')?.id;

  function renderItem(item: ForYouItem): ReactElement {
    return item.type === 'match' ? (
      <MatchCard match={item} actions={actions} />
    ) : (
      <>
        {item.id === firstShoeId && (
          <Column style={styles.sectionTitle}>
            <ShoeListTitle title="Shoes you might like" />
          </Column>
        )}
        <ShoeRow shoe={item.shoe} onPress={() => actions.openShoe(item.shoe.id)} />
      </>
    );
  }

  return (
    <PagedList
      query={feed}
      getKey={item => item.id}
      renderItem={renderItem}
      header={needsPairs ? <AddPairPrompt onPress={actions.openAddToCloset} /> : undefined}
      footer={<SuggestedCollectors onOpenMember={actions.openMember} />}
      skeleton={<SwapCardsSkeleton />}
      emptyState={
        <EmptyState title="No matches yet" message={ADD_PAIR_MESSAGE}>
          <Button label="Add a pair to trade" onPress={actions.openAddToCloset} />
          <SuggestedCollectors onOpenMember={actions.openMember} />
        </EmptyState>
      }
    />
  );
}

const useStyles = createThemedStyles(colours => ({
  prompt: {
    marginBottom: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  sectionTitle: { marginTop: 12 },
}));
