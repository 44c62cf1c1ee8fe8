import { useEffect, type ReactElement } from 'react';
import { useSession } from '../stores/session.store';
import { LaunchView } from '../ui/components/LaunchView';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

export function SessionGate(): ReactElement {
  const { isRestoring, session, restoreSession } = useSession(state => state);

  useEffect(() => {
    restoreSession();
  }, [restoreSession]);

  if (isRestoring) {
    return <LaunchView />;
  }
  return session ? <SignedInApp key={session.token} session={session} /> : <SignedOutApp />;
}
