import type { ReactElement } from 'react';
import type { MemberEvent } from '../../src/core/api/generated/types';
import { useServices } from '../../src/core/device/ServicesContext';
import { Row } from '../../src/ui/components/Layout';
import { Text } from '../../src/ui/components/Text';
import { DevActionButton } from './DevActionButton';
import { DevList } from './DevList';
import { useDevQuery } from './useDevRoute';

export function SocketEventButtons({ onEmit }: { onEmit(): void }): ReactElement {
  const { sessionStorage } = useServices();
  const { data: session } = useDevQuery('session', () => sessionStorage.readSession());
  if (!session) {
    return <Text colour="secondaryText">Sign in to receive events.</Text>;
  }
  const { userId } = session;
  return (
    <DevList<MemberEvent>
      path={`/events?userId=${userId}`}
      emptyMessage="This account has no notification to replay yet."
    >
      {events => (
        <Row wraps gap={8}>
          {events.map(event => (
            <DevActionButton
              key={event.type}
              label={event.type}
              path="/events"
              body={{ userId, event }}
              onSuccess={onEmit}
            />
          ))}
        </Row>
      )}
    </DevList>
  );
}
