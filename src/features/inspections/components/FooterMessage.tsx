import type { ReactElement } from 'react';
import { OfflineNote } from '../../../ui/components/Notice';
import { Text } from '../../../ui/components/Text';
import { useIsOnline } from '../../../ui/hooks/useIsOnline';

/** The sentence above a footer's button. Offline, it says why the button is disabled instead. */
export function FooterMessage({
  message,
  isError,
}: {
  message: string;
  isError?: boolean;
}): ReactElement {
  return useIsOnline() ? (
    <Text
      aria-live="polite"
      variant="caption"
      colour={isError ? 'danger' : 'secondaryText'}
      align="center"
    >
      {message}
    </Text>
  ) : (
    <OfflineNote action="update this parcel" />
  );
}
