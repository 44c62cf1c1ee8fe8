import type { ReactElement } from 'react';
import { QUEUE_NAMES } from '../../../core/api/generated/constants';
import type { QueueCounts, QueueName } from '../../../core/api/generated/types';
import { Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatNumber, joinDetails } from '../../../ui/format/text';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, radii } from '../../../ui/tokens';
import { QUEUE_MESSAGES } from '../inspections.messages';

const THREE_COLUMN_MIN_WIDTH = 290;

interface QueueTabsProps {
  counts: QueueCounts | undefined;
  value: QueueName;
  onChange(queue: QueueName): void;
}

export function QueueTabs({ counts, value, onChange }: QueueTabsProps): ReactElement {
  const styles = useStyles();
  const hasTwoColumns = useIsNarrowLayout(THREE_COLUMN_MIN_WIDTH);
  return (
    <Row role="tablist" aria-label="Queues" wraps align="stretch" gap={8}>
      {QUEUE_NAMES.map(queue => {
        const { label } = QUEUE_MESSAGES[queue];
        const countLabel = counts && formatNumber(counts[queue]);
        const countColour = queue === 'exceptions' && counts?.exceptions ? 'danger' : 'text';
        const isSelected = queue === value;
        return (
          <Touchable
            key={queue}
            role="tab"
            aria-label={joinDetails(label, countLabel)}
            aria-selected={isSelected}
            onPress={() => onChange(queue)}
            style={[styles.tab, hasTwoColumns && styles.halfWidth, isSelected && styles.selected]}
          >
            <Text
              variant={hasTwoColumns ? 'subheading' : 'heading'}
              colour={isSelected ? 'inverseText' : countColour}
            >
              {countLabel ?? '–'}
            </Text>
            <Text variant="badge" colour={isSelected ? 'inverseText' : 'secondaryText'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colours => ({
  tab: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingLeft: 12,
    paddingVertical: 9,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  halfWidth: {
    flexBasis: '45%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: 6,
  },
  selected: { backgroundColor: colours.text },
}));
