import type { ReactElement } from 'react';
import { Avatar } from '../../../ui/components/Avatar';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatUsername } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { useCurrentUser } from '../useAccount';

/** Says whose account this is, in the style of a membership card. */
export function AccountHeader(): ReactElement {
  const styles = useStyles();
  const user = useCurrentUser();
  return (
    <Column accessible gap={14} style={styles.card}>
      <Row gap={12} justify="space-between">
        <Avatar member={user} />
        <Column flex={1}>
          <Text variant="overline" colour="accent" align="right">
            {user.trusted ? 'Trusted Trader' : 'Collector'}
          </Text>
          <Text variant="caption" colour="onHeaderSecondary" align="right">
            Since {formatDate(user.createdAt)}
          </Text>
        </Column>
      </Row>
      <Column gap={2}>
        <Text variant="subheading" colour="onHeader">
          {formatUsername(user.username)}
        </Text>
        <Text variant="caption" colour="onHeaderSecondary">
          {user.email}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(colours => ({
  card: { padding: 16, borderRadius: radii.card, backgroundColor: colours.header },
}));
