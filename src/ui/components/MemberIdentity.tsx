import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatUsername, joinDetails } from '../format/text';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MemberIdentityProps {
  member: {
    username: string | null;
    avatarUrl: string | null;
    trusted: boolean;
    completedTrades: number;
  };
  /** Replaces the trade count under the name. */
  detail?: string;
  onPress?(): void;
}

/** Avatar, username, Trusted badge and one line of detail. It takes the free width of a row. */
export function MemberIdentity({
  member,
  detail = formatCount(member.completedTrades, 'trade'),
  onPress,
}: MemberIdentityProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const username = formatUsername(member.username);
  const label = joinDetails(username, member.trusted && 'Trusted Trader', detail);
  const content = (
    <Row gap={10}>
      <Avatar member={member} />
      <Column flex={1}>
        <Row gap={4}>
          <Text variant="bodyStrong" numberOfLines={isNarrow ? 2 : 1} style={styles.username}>
            {username}
          </Text>
          {member.trusted && <Icon name="check-decagram" size={16} colour="accent" />}
        </Row>
        <Text variant="caption" colour="secondaryText" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
    </Row>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.identity}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.identity}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  username: { flexShrink: 1 },
});
