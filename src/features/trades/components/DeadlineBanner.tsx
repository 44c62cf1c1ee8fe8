import type { ReactElement } from 'react';
import type { Trade } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatDateTime } from '../../../ui/format/time';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { TimeLeft } from '../../offers/components/TimeLeft';

export function DeadlineBanner({ deadline }: Pick<Trade, 'deadline'>): ReactElement | null {
  const styles = useStyles();
  return (
    deadline && (
      <Column accessible style={[styles.banner, deadline.isMine && styles.ownDeadline]}>
        <Text variant="caption" colour="secondaryText">
          {deadline.label}
        </Text>
        <Row wraps justify="space-between">
          <Text variant="bodyStrong" style={styles.date}>
            {formatDateTime(deadline.at)}
          </Text>
          <TimeLeft deadline={deadline.at} />
        </Row>
      </Column>
    )
  );
}

const useStyles = createThemedStyles(colours => ({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  date: { marginRight: 10 },
  ownDeadline: { backgroundColor: colours.accentSurface },
}));
