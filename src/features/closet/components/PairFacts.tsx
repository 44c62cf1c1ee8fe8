import type { ReactElement } from 'react';
import type { ClosetItem } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { formatSize } from '../../catalogue/sizes';
import { CONDITION_LABELS, formatKnownEstimate } from '../closet.messages';

/** A pair's size, condition and value, set out like the label on its box. */
export function PairFacts({ pair }: { pair: ClosetItem }): ReactElement {
  const styles = useStyles();
  const valuesByLabel = {
    'US size': formatSize(pair.sizeUS, pair.shoe.sizeCategory),
    Condition: CONDITION_LABELS[pair.condition],
    'Est. value': formatKnownEstimate(pair.estimatedValueCents) ?? 'Not yet',
  };
  return (
    <Row wraps gap={2} align="stretch" style={styles.facts}>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={styles.fact}>
          <Text variant="overline" colour="secondaryText">
            {label}
          </Text>
          <Text variant="subheading">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colours => ({
  facts: { overflow: 'hidden', borderRadius: radii.control },
  fact: {
    flexGrow: 1,
    gap: 2,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 12,
    backgroundColor: colours.surface,
  },
}));
