import type { ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Card, Section } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { OfflineNote } from '../../../ui/components/Notice';
import { QueryView } from '../../../ui/components/QueryView';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { TitleBlock } from '../../../ui/components/TitleBlock';
import { formatCount } from '../../../ui/format/text';
import { useDeleteAccount, useDeletionBlockers } from '../useAccountDeletion';

function DeletionConfirmation(): ReactElement {
  const sheet = useSheet();
  const deletion = useDeleteAccount();
  return (
    <>
      <ScrollBody>
        <TitleBlock
          title="This can’t be undone"
          message="You can sign up again later, but you’ll start with an empty Closet."
        />
        <Card>
          <Section title="What we remove">
            <Text>
              Your profile, e-mail and address, your Closet, Wishlist and photos, your follows and
              your passkeys. Pending offers expire.
            </Text>
          </Section>
        </Card>
        <Card>
          <Section title="What stays">
            <Text>
              Past trades stay in the other trader’s history, without your name. Pairs you traded
              keep their photos.
            </Text>
          </Section>
        </Card>
      </ScrollBody>
      <Footer>
        <OfflineNote action="delete your account" />
        <Button
          label="Delete my account"
          variant="danger"
          requiresNetwork
          onPress={sheet.openSheet}
        />
      </Footer>
      <ConfirmSheet
        controller={sheet}
        title="Delete your account?"
        message="Your Closet, Wishlist and photos will be gone for good."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        mutation={deletion}
        onConfirm={deletion.mutate}
      />
    </>
  );
}

export function AccountDeletion({
  onOpenTrade,
}: {
  onOpenTrade(tradeId: string): void;
}): ReactElement {
  const blockersQuery = useDeletionBlockers();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="70%" height={30} />
      <SkeletonBlock height={110} />
      <SkeletonBlock height={110} />
    </Skeleton>
  );

  return (
    <QueryView query={blockersQuery} skeleton={skeleton}>
      {blockers =>
        blockers.length === 0 ? (
          <DeletionConfirmation />
        ) : (
          <ScrollBody onRefresh={blockersQuery.refetch}>
            <TitleBlock
              title={`Finish ${formatCount(blockers.length, 'trade')} first`}
              message="You can delete your account once every parcel has arrived and all money is settled."
            />
            <Card gap={0}>
              {blockers.map(({ tradeId, code, statusLabel }) => (
                <ListRow
                  key={tradeId}
                  icon="package-variant-closed"
                  title={`Trade ${code}`}
                  detail={statusLabel}
                  onPress={() => onOpenTrade(tradeId)}
                />
              ))}
            </Card>
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
