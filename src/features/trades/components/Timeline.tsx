import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TimelineStep } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';

const MARKER_SIZE = 22;

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const styles = useStyles();
  const { label, state, at } = step;
  const date = at && formatDate(at);
  return (
    <Row
      accessible
      role="listitem"
      aria-label={joinDetails(label, date ?? 'Not yet')}
      align="stretch"
      gap={10}
    >
      <Column align="center">
        <View style={[styles.marker, styles[state]]}>
          {state === 'done' && <Icon name="check" size={14} colour="inverseText" />}
          {state === 'failed' && <Icon name="close" size={14} colour="inverseText" />}
          {state === 'current' && <View style={styles.currentDot} />}
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Row flex={1} align="baseline" gap={10} style={!isLast && styles.stepSpacing}>
        <Column flex={1}>
          <Text variant="bodyStrong" colour={state === 'upcoming' ? 'secondaryText' : 'text'}>
            {label}
          </Text>
        </Column>
        <Text variant="caption" colour="secondaryText">
          {date}
        </Text>
      </Row>
    </Row>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <StepRow key={step.label} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: colours.success },
  failed: { backgroundColor: colours.danger },
  current: { backgroundColor: colours.accent },
  upcoming: { borderWidth: 2, borderColor: colours.border },
  currentDot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colours.background,
  },
  connector: { flex: 1, width: 2, backgroundColor: colours.border },
  stepSpacing: { paddingBottom: 12 },
}));
