import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '../../../core/api/generated/constants';
import { IconButton } from '../../../ui/components/IconButton';
import { Column, Row } from '../../../ui/components/Layout';
import { OfflineNote } from '../../../ui/components/Notice';
import { Footer } from '../../../ui/components/Screen';
import { FieldMessage, TextField } from '../../../ui/components/TextField';
import { formatCount } from '../../../ui/format/text';
import { useIsOnline } from '../../../ui/hooks/useIsOnline';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens';

interface MessageComposerProps {
  text: string;
  onChangeText(text: string): void;
  onSend(text: string): void;
}

/** The field has no `maxLength`, which would silently truncate a long paste. */
export function MessageComposer({
  text,
  onChangeText,
  onSend,
}: MessageComposerProps): ReactElement {
  const isOnline = useIsOnline();
  const trimmedText = text.trim();
  const excessLength = trimmedText.length - MAX_SUPPORT_MESSAGE_LENGTH;
  return (
    <Footer>
      <OfflineNote action="send a message" />
      {excessLength > 0 && (
        <FieldMessage
          error={`That’s ${formatCount(excessLength, 'character')} too long for one message.`}
        />
      )}
      <Row align="flex-end" gap={8}>
        <Column flex={1}>
          <TextField
            label="Message"
            isLabelHidden
            placeholder="Write a message"
            multiline
            value={text}
            onChangeText={onChangeText}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          disabled={!isOnline || trimmedText === '' || excessLength > 0}
          onPress={() => onSend(trimmedText)}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 110, paddingVertical: 12 },
});
