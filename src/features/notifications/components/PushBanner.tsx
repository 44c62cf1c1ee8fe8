import type { ReactElement } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/components/IconButton';
import { Column } from '../../../ui/components/Layout';
import { Logo } from '../../../ui/components/Logo';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, radii } from '../../../ui/tokens';
import { useOpenNotification, type OpenSubject } from '../useInbox';
import { usePushedNotification } from '../usePushedNotification';

interface PushBannerProps {
  onOpenSubject: OpenSubject;
  /** A screen that already shows the subject updates by itself, so it needs no banner. */
  isSubjectOnScreen(subjectId: string): boolean;
}

export function PushBanner({
  onOpenSubject,
  isSubjectOnScreen,
}: PushBannerProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [notification, dismissNotification] = usePushedNotification();
  const openNotification = useOpenNotification(subject => {
    dismissNotification();
    onOpenSubject(subject);
  });

  if (!notification || isSubjectOnScreen(notification.subject.id)) {
    return null;
  }
  return (
    <Animated.View
      aria-live="polite"
      entering={FadeInUp.duration(200)}
      style={[styles.banner, { top: insets.top + 4 }]}
    >
      <Touchable
        aria-label={`Open notification: ${notification.title}`}
        onPress={() => openNotification(notification)}
        style={styles.content}
      >
        <Logo size={36} />
        <Column flex={1}>
          <Text variant="captionStrong" numberOfLines={2}>
            {notification.title}
          </Text>
          <Text variant="caption" colour="secondaryText" numberOfLines={2}>
            {notification.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon="close" label="Dismiss notification" onPress={dismissNotification} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colours => ({
  banner: {
    position: 'absolute',
    left: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingLeft: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: `0 6px 18px -8px ${colours.scrim}`,
  },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
}));
