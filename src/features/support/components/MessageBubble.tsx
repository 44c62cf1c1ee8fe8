import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { SupportMessage } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatDateTime } from '../../../ui/format/time';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import type { OutboxMessage } from '../useSupportOutbox';

interface BubbleProps {
  text: string;
  isMine: boolean;
}

/** Children, such as the time or the sending state, go under the bubble. */
function Bubble({ text, isMine, children }: PropsWithChildren<BubbleProps>): ReactElement {
  const styles = useStyles();
  return (
    <Column align={isMine ? 'flex-end' : 'flex-start'} gap={4} style={styles.message}>
      <View style={[styles.bubble, isMine ? styles.memberBubble : styles.agentBubble]}>
        <Text selectable colour={isMine ? 'inverseText' : 'text'}>
          {text}
        </Text>
      </View>
      {children}
    </Column>
  );
}

export function MessageBubble({ message }: { message: SupportMessage }): ReactElement {
  const isMine = message.author === 'member';
  const authorName = isMine ? 'You' : (message.agentName ?? 'Crosslace support');
  return (
    <Bubble text={message.text} isMine={isMine}>
      <Text variant="caption" colour="secondaryText">
        {joinDetails(authorName, formatDateTime(message.createdAt))}
      </Text>
    </Bubble>
  );
}

interface OutboxBubbleProps {
  message: OutboxMessage;
  onRetry(): void;
  onEdit(): void;
}

export function OutboxBubble({ message, onRetry, onEdit }: OutboxBubbleProps): ReactElement {
  return (
    <Bubble text={message.text} isMine>
      {message.isSending ? (
        <Text variant="caption" colour="secondaryText">
          Sending…
        </Text>
      ) : (
        <>
          <Text role="alert" aria-live="polite" variant="caption" colour="danger" align="right">
            Not sent. {message.errorMessage}
          </Text>
          <Row gap={4}>
            <Button label="Edit" variant="plain" isCompact onPress={onEdit} />
            <Button
              label="Send again"
              icon="refresh"
              variant="muted"
              isCompact
              requiresNetwork
              onPress={onRetry}
            />
          </Row>
        </>
      )}
    </Bubble>
  );
}

const useStyles = createThemedStyles(colours => ({
  message: { paddingVertical: 6 },
  bubble: { maxWidth: '85%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  memberBubble: { borderBottomRightRadius: 6, backgroundColor: colours.text },
  agentBubble: { borderBottomLeftRadius: 6, backgroundColor: colours.surface },
}));
