import type { ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Icon, type IconName } from '../../../ui/components/Icon';
import { Card, Column, Row, Section } from '../../../ui/components/Layout';
import { ListCard, ListRow } from '../../../ui/components/ListRow';
import { OfflineNote } from '../../../ui/components/Notice';
import { QueryView } from '../../../ui/components/QueryView';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { TitleBlock } from '../../../ui/components/TitleBlock';
import { formatCount } from '../../../ui/format/text';
import type { ColourName } from '../../../ui/tokens';
import { useDeleteAccount, useDeletionBlockers } from '../useAccountDeletion';

const REMOVED_DATA = [
  'Your profile, e-mail and address',
  'Your Closet, Wishlist and photos',
  'Your follows, passkeys and pending offers',
];
const RETAINED_DATA = [
  'Past trades, in the other trader’s history and without your name',
  'Photos of the pairs you traded',
];

interface ConsequenceListProps {
  title: string;
  icon: IconName;
  colour: ColourName;
  lines: string[];
}

function ConsequenceList({ title, icon, colour, lines }: ConsequenceListProps): ReactElement {
  return (
    <Card>
      <Section title={title} gap={8}>
        {lines.map(line => (
          <Row key={line} gap={10} align="flex-start">
            <Icon name={icon} size={20} colour={colour} />
            <Column flex={1}>
              <Text>{line}</Text>
            </Column>
          </Row>
        ))}
      </Section>
    </Card>
  );
}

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
        <ConsequenceList title="What we remove" icon="close" colour="danger" lines={REMOVED_DATA} />
        <ConsequenceList title="What stays" icon="check" colour="success" lines={RETAINED_DATA} />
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
            <ListCard>
              {blockers.map(({ tradeId, code, statusLabel }) => (
                <ListRow
                  key={tradeId}
                  icon="package-variant-closed"
                  title={`Trade ${code}`}
                  detail={statusLabel}
                  onPress={() => onOpenTrade(tradeId)}
                />
              ))}
            </ListCard>
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
