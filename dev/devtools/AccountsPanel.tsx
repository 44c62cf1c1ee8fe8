import type { ReactElement } from 'react';
import type { Session } from '../../src/core/api/generated/types';
import { ListRow } from '../../src/ui/components/ListRow';
import { DevList } from './DevList';
import { useDevAction } from './useDevRoute';

interface DemoLogin {
  email: string;
  label: string;
  description: string;
}

export function AccountsPanel({ onSignIn }: { onSignIn(session: Session): void }): ReactElement {
  const signIn = useDevAction<Session>('/sessions');
  return (
    <DevList<DemoLogin>
      path="/logins"
      emptyMessage="This database has no demo data. Delete server/.data and restart to get it."
    >
      {logins =>
        logins.map(({ email, label, description }) => (
          <ListRow
            key={email}
            title={label}
            detail={description}
            onPress={() => signIn.mutate({ email }, { onSuccess: onSignIn })}
          />
        ))
      }
    </DevList>
  );
}
