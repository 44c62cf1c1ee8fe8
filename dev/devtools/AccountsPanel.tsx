import type { ReactElement } from 'react';
import type { Session } from '../../src/core/api/generated/types';
import { ListRow } from '../../src/ui/components/ListRow';
import { QueryView } from '../../src/ui/components/QueryView';
import { useDevAction, useDevList } from './useDevRoute';

interface DemoLogin {
  email: string;
  label: string;
  description: string;
}

export function AccountsPanel({ onSignIn }: { onSignIn(session: Session): void }): ReactElement {
  const loginsQuery = useDevList<DemoLogin>('/logins');
  const signIn = useDevAction<Session>('/sessions');
  return (
    <QueryView query={loginsQuery} skeleton={null}>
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
    </QueryView>
  );
}
