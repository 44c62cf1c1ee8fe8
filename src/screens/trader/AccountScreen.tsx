import type { ReactElement } from 'react';
import { AccountHeader } from '../../features/account/components/AccountHeader';
import { useCurrentUser } from '../../features/account/useAccount';
import { SignOutRows } from '../../features/auth/components/SignOutRows';
import { Divider, Section } from '../../ui/components/Layout';
import { ListCard, ListRow } from '../../ui/components/ListRow';
import { Screen, ScrollBody } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function AccountScreen({ navigation }: TraderScreenProps<'Account'>): ReactElement {
  const user = useCurrentUser();
  return (
    <Screen title="Account" onBack={navigation.goBack}>
      <ScrollBody gap={20}>
        <AccountHeader />
        <Section title="You" gap={8}>
          <ListCard>
            <ListRow
              icon="account-edit-outline"
              title="Edit profile"
              onPress={() => navigation.navigate('EditProfile')}
            />
            <Divider />
            <ListRow
              icon="map-marker-outline"
              title="Shipping address"
              detail={
                user.address
                  ? `${user.address.line1}, ${user.address.city}`
                  : 'Needed for your first trade'
              }
              onPress={() => navigation.navigate('EditAddress')}
            />
            <Divider />
            <ListRow
              icon="bell-outline"
              title="Notification settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <Divider />
            <ListRow
              icon="account-cancel-outline"
              title="Blocked collectors"
              onPress={() => navigation.navigate('BlockedMembers')}
            />
          </ListCard>
        </Section>
        <Section title="Security" gap={8}>
          <ListCard>
            <ListRow
              icon="key-variant"
              title="Passkeys"
              onPress={() => navigation.navigate('Passkeys')}
            />
            <Divider />
            <SignOutRows />
            <Divider />
            <ListRow
              icon="trash-can-outline"
              title="Delete account"
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListCard>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
