import type { ReactElement } from 'react';
import { Card } from '../../src/ui/components/Layout';
import { Text } from '../../src/ui/components/Text';
import { DevList } from './DevList';

interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

const MAX_MESSAGE_COUNT = 30;

export function MailboxPanel(): ReactElement {
  return (
    <DevList<MailMessage>
      path="/mailbox"
      emptyMessage="No e-mail yet. Sign-in codes and trade updates arrive here."
    >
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
    </DevList>
  );
}
