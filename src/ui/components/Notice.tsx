import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useColours } from '../theme';
import { radii, tones, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline message. Children, such as an action, go under the text. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = 'information-outline',
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  const colours = useColours();
  const { foreground, background } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      gap={10}
      style={[styles.notice, { backgroundColor: colours[background] }]}
    >
      <Icon name={icon} size={18} colour={foreground} />
      <Column flex={1} gap={4}>
        {title !== undefined && (
          <Text variant="captionStrong" colour={foreground}>
            {title}
          </Text>
        )}
        <Text variant="caption" colour={foreground}>
          {message}
        </Text>
        {children && (
          <Column gap={4} style={styles.actions}>
            {children}
          </Column>
        )}
      </Column>
    </Row>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="danger" icon="alert-circle-outline" message={error.message} />;
}

/** Says why a `requiresNetwork` button is disabled. `action` completes "Reconnect to …". */
export function OfflineNote({ action }: { action: string }): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Text variant="caption" colour="secondaryText" align="center">
      You’re offline. Reconnect to {action}.
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: radii.control },
  actions: { marginTop: 4 },
});
