import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { User } from '../core/api/generated/types';
import { CurrentUserContext, useAccountQuery } from '../features/account/useAccount';
import { LaunchView } from '../ui/components/LaunchView';
import { QueryView } from '../ui/components/QueryView';
import { createThemedStyles } from '../ui/theme';
import { AuthenticatorStack } from './AuthenticatorStack';
import { OnboardingStack } from './OnboardingStack';
import { TraderStack } from './TraderStack';

function RoleStack({ user }: { user: User }): ReactElement {
  const [isNewMember] = useState(user.username === null);
  if (user.role === 'authenticator') {
    return <AuthenticatorStack />;
  }
  return user.username === null ? <OnboardingStack /> : <TraderStack isNewMember={isNewMember} />;
}

export function RoleNavigator(): ReactElement {
  const styles = useStyles();
  const accountQuery = useAccountQuery();
  return (
    <View style={styles.container}>
      <QueryView query={accountQuery} skeleton={<LaunchView />}>
        {user => (
          <CurrentUserContext value={user}>
            <RoleStack user={user} />
          </CurrentUserContext>
        )}
      </QueryView>
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  container: { flex: 1, backgroundColor: colours.background },
}));
