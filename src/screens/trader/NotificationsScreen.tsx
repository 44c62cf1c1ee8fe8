import type { ReactElement } from 'react';
import { Inbox } from '../../features/notifications/components/Inbox';
import { IconButton } from '../../ui/components/IconButton';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';
import { navigateToSubject } from './subjectNavigation';

export function NotificationsScreen({
  navigation,
}: TraderScreenProps<'Notifications'>): ReactElement {
  return (
    <Screen
      title="Notifications"
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="cog-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <Inbox
        onOpenSubject={subject => navigateToSubject(navigation, subject)}
        onAddToWishlist={() => navigation.navigate('AddToWishlist')}
      />
    </Screen>
  );
}
