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
      <Row accessible gap={10} style={[styles.banner, deadline.isMine && styles.ownDeadline]}>
        <Column flex={1}>
          <Text variant="caption" colour="secondaryText">
            {deadline.label}
          </Text>
          <Text variant="bodyStrong">{formatDateTime(deadline.at)}</Text>
        </Column>
        <TimeLeft deadline={deadline.at} />
      </Row>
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
  ownDeadline: { backgroundColor: colours.accentSurface },
}));
