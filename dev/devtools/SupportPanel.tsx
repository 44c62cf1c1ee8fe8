import { useState, type ReactElement } from 'react';
import { Button } from '../../src/ui/components/Button';
import { Card } from '../../src/ui/components/Layout';
import { Text } from '../../src/ui/components/Text';
import { TextField } from '../../src/ui/components/TextField';
import { joinDetails } from '../../src/ui/format/text';
import { DevList } from './DevList';
import { useDevAction } from './useDevRoute';

interface Conversation {
  conversationId: string;
  memberName: string;
  attributes: Record<string, string>;
  messages: { id: string; author: string; text: string }[];
}

function ConversationCard({
  conversationId,
  memberName,
  attributes,
  messages,
}: Conversation): ReactElement {
  const [text, setText] = useState('');
  const reply = useDevAction(`/support/${conversationId}/reply`);
  return (
    <Card gap={8}>
      <Text variant="bodyStrong">{memberName}</Text>
      <Text variant="caption" colour="secondaryText">
        {joinDetails(...Object.values(attributes))}
      </Text>
      {messages.map(message => (
        <Text key={message.id} variant="caption">
          {message.author}: {message.text}
        </Text>
      ))}
      <TextField label={`Reply to ${memberName}`} value={text} onChangeText={setText} />
      <Button
        label="Send as an agent"
        isCompact
        isLoading={reply.isPending}
        onPress={() => reply.mutate({ text }, { onSuccess: () => setText('') })}
      />
    </Card>
  );
}

export function SupportPanel(): ReactElement {
  return (
    <DevList<Conversation>
      path="/support"
      emptyMessage="No conversation yet. Start one from a trade’s Get help button."
    >
      {conversations =>
        conversations.map(conversation => (
          <ConversationCard key={conversation.conversationId} {...conversation} />
        ))
      }
    </DevList>
  );
}
