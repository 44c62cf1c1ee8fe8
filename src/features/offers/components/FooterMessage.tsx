import type { ReactElement } from 'react';
import { OfflineNote } from '../../../ui/components/Notice';
import { Text } from '../../../ui/components/Text';
import { useIsOnline } from '../../../ui/hooks/useIsOnline';

interface FooterMessageProps {
  message: string | undefined;
  /** Completes "Reconnect to …". */
  offlineAction: string;
  isError?: boolean;
}

/** The sentence above a footer's button. Offline, it says why the button is disabled instead. */
export function FooterMessage({
  message,
  offlineAction,
  isError,
}: FooterMessageProps): ReactElement | null {
  if (!useIsOnline()) {
    return <OfflineNote action={offlineAction} />;
  }
  return message === undefined ? null : (
    <Text
      aria-live="polite"
      variant="caption"
      colour={isError ? 'danger' : 'secondaryText'}
      align="center"
    >
      {message}
    </Text>
  );
}
