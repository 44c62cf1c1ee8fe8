import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type FlatList } from 'react-native';
import type { SupportMessage } from '../../../core/api/generated/types';
import { useDraft } from '../../../stores/drafts.store';
import { EmptyState } from '../../../ui/components/EmptyState';
import { QueryView } from '../../../ui/components/QueryView';
import type { UnsentMessage } from '../support.service';
import { useSupportMessages } from '../useSupportMessages';
import { useSupportOutbox } from '../useSupportOutbox';
import { OutboxBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { MessageList, MessageListSkeleton } from './MessageList';
import { TradeContextBar } from './TradeContextBar';

export function SupportConversation({ tradeId }: { tradeId: string }): ReactElement {
  const query = useSupportMessages(tradeId);
  const outbox = useSupportOutbox(tradeId, query.data);
  const composer = useDraft<string>(`support-text:${tradeId}`);
  const listRef = useRef<FlatList<SupportMessage>>(null);
  const composerText = composer.draft?.values ?? '';

  function sendText(text: string): void {
    outbox.sendText(text);
    composer.clearDraft();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function editMessage(message: UnsentMessage): void {
    composer.saveDraft(`${message.text}\n${composerText}`.trim());
    outbox.removeMessage(message);
  }

  if (outbox.isRestoring || composer.isRestoring) {
    return <MessageListSkeleton />;
  }
  const outboxBubbles = outbox.messages.map(message => (
    <OutboxBubble
      key={message.clientId}
      message={message}
      onRetry={() => outbox.retryMessage(message)}
      onEdit={() => editMessage(message)}
    />
  ));

  return (
    <>
      <TradeContextBar tradeId={tradeId} />
      {query.data?.length || outboxBubbles.length ? (
        <MessageList ref={listRef} query={query} outboxBubbles={outboxBubbles} />
      ) : (
        <ScrollView contentContainerStyle={styles.stateContent}>
          <QueryView query={query} skeleton={<MessageListSkeleton />}>
            {() => (
              <EmptyState
                icon="chat-outline"
                title="How can we help?"
                message="We already have your trade’s code. Write to us below, and a person will reply here."
              />
            )}
          </QueryView>
        </ScrollView>
      )}
      <MessageComposer text={composerText} onChangeText={composer.saveDraft} onSend={sendText} />
    </>
  );
}

const styles = StyleSheet.create({
  stateContent: { flexGrow: 1, paddingTop: 8 },
});
