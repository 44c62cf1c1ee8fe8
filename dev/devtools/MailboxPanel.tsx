import type { ReactElement } from 'react';
import { Card } from '../../src/ui/components/Layout';
import { QueryView } from '../../src/ui/components/QueryView';
import { Text } from '../../src/ui/components/Text';
import { useDevList } from './useDevRoute';

const MAX_MESSAGE_COUNT = 30;

export function MailboxPanel(): ReactElement {
  const messagesQuery = useDevList<{ to: string; subject: string; text: string }>('/mailbox');
  return (
    <QueryView query={messagesQuery} skeleton={null}>
      {messages =>
        messages.slice(0, MAX_MESSAGE_COUNT).map(({ to, subject, text }, index) => (
          <Card key={index} gap={4}>
            <Text variant="caption" colour="secondaryText">
              To {to}
            </Text>
            <Text variant="bodyStrong" selectable>
              {subject}
            </Text>
            <Text variant="caption">{text}</Text>
          </Card>
        ))
      }
    </QueryView>
  );
}
