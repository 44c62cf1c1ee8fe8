import type { ReactElement } from 'react';
import type { Passkey } from '../../../core/api/generated/types';
import { useServices } from '../../../core/device/ServicesContext';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Notice, OfflineNote } from '../../../ui/components/Notice';
import { QueryView } from '../../../ui/components/QueryView';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { usePasskeys, useRegisterPasskey, useRemovePasskey } from '../usePasskeys';

const EXPLANATION = 'A passkey signs you in with your face, fingerprint or screen lock.';

function PasskeyCard({ passkey }: { passkey: Passkey }): ReactElement {
  const sheet = useSheet();
  const removal = useRemovePasskey(sheet.closeSheet);
  return (
    <Card gap={0}>
      <Row gap={12}>
        <Icon name="key-variant" colour="accentText" />
        <Column flex={1}>
          <Text variant="bodyStrong">{passkey.name}</Text>
          <Text variant="caption" colour="secondaryText">
            {joinDetails(
              `Added ${formatDate(passkey.createdAt)}`,
              passkey.lastUsedAt && `Last used ${formatDate(passkey.lastUsedAt)}`,
            )}
          </Text>
        </Column>
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${passkey.name}`}
          onPress={sheet.openSheet}
        />
      </Row>
      <ConfirmSheet
        controller={sheet}
        title="Remove this passkey?"
        message="It will no longer sign you in. You can still sign in by e-mail."
        confirmLabel="Remove"
        isDestructive
        mutation={removal}
        onConfirm={() => removal.mutate(passkey.id)}
      />
    </Card>
  );
}

export function PasskeyList(): ReactElement {
  const { isSupported } = useServices().passkeys;
  const passkeysQuery = usePasskeys();
  const registration = useRegisterPasskey();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={60} />
      <SkeletonBlock height={74} />
    </Skeleton>
  );

  return (
    <>
      <QueryView query={passkeysQuery} skeleton={skeleton}>
        {passkeys =>
          passkeys.length === 0 ? (
            <EmptyState icon="key-variant" title="Skip the e-mail code" message={EXPLANATION} />
          ) : (
            <ScrollBody gap={10} onRefresh={passkeysQuery.refetch}>
              <Notice icon="fingerprint" message={EXPLANATION} />
              {passkeys.map(passkey => (
                <PasskeyCard key={passkey.id} passkey={passkey} />
              ))}
            </ScrollBody>
          )
        }
      </QueryView>
      <Footer>
        {!isSupported && <Notice message="This phone can’t create passkeys." />}
        <OfflineNote action="add a passkey" />
        <Button
          label="Add a passkey"
          disabled={!isSupported}
          requiresNetwork
          isLoading={registration.isPending}
          onPress={registration.mutate}
        />
      </Footer>
    </>
  );
}
