import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Notification } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Column } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { formatTimeAgo } from '../../../ui/format/time';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { CATEGORY_DESCRIPTIONS } from '../notifications.messages';

interface NotificationRowProps {
  notification: Notification;
  now: number;
  onPress(notification: Notification): void;
}

export function NotificationRow({
  notification,
  now,
  onPress,
}: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { category, title, body, isRead, createdAt } = notification;
  const age = formatTimeAgo(createdAt, now);

  return (
    <Touchable
      aria-label={joinDetails(!isRead && 'Unread', title, body, age)}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <View style={[styles.iconCircle, !isRead && styles.unreadIconCircle]}>
        <Icon
          name={CATEGORY_DESCRIPTIONS[category].icon}
          colour={isRead ? 'secondaryText' : 'accentPillText'}
        />
      </View>
      <Column flex={1} gap={2}>
        <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
        <Text variant="caption" colour="secondaryText">
          {body}
        </Text>
        <Text variant="badge" colour={isRead ? 'secondaryText' : 'accentText'}>
          {age}
        </Text>
      </Column>
      {!isRead && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colours => ({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.surface,
  },
  unreadIconCircle: { backgroundColor: colours.accentSurface },
  unreadDot: {
    width: 9,
    height: 9,
    marginTop: 6,
    borderRadius: radii.round,
    backgroundColor: colours.accent,
  },
}));
