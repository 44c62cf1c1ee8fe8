import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_PAIRS_PER_SIDE } from '../../../core/api/generated/constants';
import type { OfferSide } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { Row } from '../../../ui/components/Layout';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatEstimate } from '../../../ui/format/money';
import { formatCount, joinDetails } from '../../../ui/format/text';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens';
import { PairRow } from '../../closet/components/PairRow';
import { DRAFT_SIDE_LABELS } from '../offers.messages';
import { sumEstimates } from '../offerTerms';
import type { PairSelection } from '../usePairSelection';

/** "$9,999" is the longest value that fits beside the search button on a small phone. */
const MAX_HEADING_LENGTH = 6;

interface SelectionHeaderProps {
  side: OfferSide;
  selection: PairSelection;
  isSearching: boolean;
  onToggleSearch(): void;
}

/** A side's running value, which opens the list of its selected pairs. */
export function SelectionHeader({
  side,
  selection,
  isSearching,
  onToggleSearch,
}: SelectionHeaderProps): ReactElement {
  const sheet = useSheet();
  const isNarrowLayout = useIsNarrowLayout();
  const { title, closet } = DRAFT_SIDE_LABELS[side];
  const pairCount = selection.pairs.length;
  const value = formatEstimate(sumEstimates(selection.pairs));
  const isValueLong = value.length > MAX_HEADING_LENGTH;
  const summary = `${formatCount(pairCount, 'pair')} worth ${value}`;

  return (
    <Row flex={1}>
      <Touchable
        aria-label={`${title} ${summary}`}
        onPress={() => sheet.openSheet()}
        style={styles.total}
      >
        <Text variant="overline" colour="secondaryText">
          {joinDetails(
            title,
            pairCount > 1 && !isNarrowLayout && `${pairCount}/${MAX_PAIRS_PER_SIDE}`,
          )}
        </Text>
        <Row>
          <Text variant={isNarrowLayout || isValueLong ? 'subheading' : 'heading'}>{value}</Text>
          {pairCount > 0 && !isValueLong && (
            <Icon name="chevron-down" size={18} colour="secondaryText" />
          )}
        </Row>
      </Touchable>
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={isSearching ? 'Close search' : `Search ${closet}`}
        variant={isSearching ? 'muted' : 'plain'}
        onPress={onToggleSearch}
      />
      <Sheet
        controller={sheet}
        title={title}
        footer={<Button label="Done" onPress={sheet.closeSheet} />}
      >
        <Text colour="secondaryText">
          {pairCount > 0 ? summary : 'Nothing picked yet'}. Each side can have up to{' '}
          {MAX_PAIRS_PER_SIDE} pairs.
        </Text>
        {selection.pairs.map(pair => (
          <PairRow
            key={pair.itemId}
            pair={pair}
            trailing={
              <IconButton
                icon="close"
                label={`Remove ${pair.shoe.name}`}
                variant="muted"
                onPress={() => selection.setPairSelected(pair, false)}
              />
            }
          >
            <Text variant="captionStrong">{formatEstimate(pair.estimatedValueCents)}</Text>
          </PairRow>
        ))}
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, minHeight: MIN_TOUCH_SIZE, gap: 2 },
});
