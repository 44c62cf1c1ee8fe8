import type { ReactElement } from 'react';
import { NotificationSwitches } from '../../features/notifications/components/NotificationSwitches';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function NotificationSettingsScreen({
  navigation,
}: TraderScreenProps<'NotificationSettings'>): ReactElement {
  return (
    <Screen title="Notification settings" onBack={navigation.goBack}>
      <NotificationSwitches />
    </Screen>
  );
}
