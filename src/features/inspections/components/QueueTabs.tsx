import type { ReactElement } from 'react';
import { QUEUE_NAMES } from '../../../core/api/generated/constants';
import type { QueueCounts, QueueName } from '../../../core/api/generated/types';
import { Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatNumber, joinDetails } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { QUEUE_MESSAGES } from '../inspections.messages';

interface QueueTabsProps {
  counts: QueueCounts | undefined;
  value: QueueName;
  onChange(queue: QueueName): void;
}

export function QueueTabs({ counts, value, onChange }: QueueTabsProps): ReactElement {
  const styles = useStyles();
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
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="heading"
              colour={isSelected ? 'inverseText' : countColour}
              maxFontSizeMultiplier={1.2}
            >
              {countLabel ?? '–'}
            </Text>
            <Text
              variant="badge"
              colour={isSelected ? 'inverseText' : 'secondaryText'}
              maxFontSizeMultiplier={1.2}
            >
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
  selected: { backgroundColor: colours.text },
}));
