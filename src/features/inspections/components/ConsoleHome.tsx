import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { QueueEntry, QueueName } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column, Divider, Section } from '../../../ui/components/Layout';
import { Notice, OfflineNote } from '../../../ui/components/Notice';
import { PagedList } from '../../../ui/components/PagedList';
import { Footer, Toolbar } from '../../../ui/components/Screen';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { GUTTER } from '../../../ui/tokens';
import { QUEUE_MESSAGES } from '../inspections.messages';
import { useQueue, useQueueCounts } from '../useQueues';
import { CodeField, type LookupProps } from './CodeField';
import { QueueRow } from './QueueRow';
import { QueueTabs } from './QueueTabs';

interface ConsoleHomeProps extends LookupProps {
  onScan(): void;
}

export function ConsoleHome({ onOpenParcel, onScan }: ConsoleHomeProps): ReactElement {
  const [queue, setQueue] = useState<QueueName>('toInspect');
  const entries = useQueue(queue);
  const counts = useQueueCounts();
  const { label, emptyTitle, emptyMessage } = QUEUE_MESSAGES[queue];
  const renderEntry = useCallback(
    (entry: QueueEntry) => <QueueRow entry={entry} onOpenParcel={onOpenParcel} />,
    [onOpenParcel],
  );

  function refetchAll(): Promise<unknown> {
    return Promise.all([entries.refetch(), counts.refetch()]);
  }

  const header = (
    <Column gap={4}>
      <QueueTabs counts={counts.data} value={queue} onChange={setQueue} />
      <Section title={`${label} · oldest first`} style={styles.queueTitle} />
    </Column>
  );

  return (
    <>
      <Toolbar>
        <CodeField onOpenParcel={onOpenParcel} />
      </Toolbar>
      <Column flex={1}>
        <PagedList
          query={{ ...entries, refetch: refetchAll }}
          header={header}
          renderItem={renderEntry}
          getKey={entry => entry.id}
          Separator={Divider}
          skeleton={<ListSkeleton imageSize={64} />}
          emptyState={
            <View style={styles.emptyState}>
              <Notice tone="success" icon="check" title={emptyTitle} message={emptyMessage} />
            </View>
          }
        />
      </Column>
      <SafeAreaView edges={['bottom']}>
        <Footer>
          <OfflineNote action="scan parcels" />
          <Button label="Scan a parcel" icon="qrcode-scan" requiresNetwork onPress={onScan} />
        </Footer>
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  queueTitle: { paddingTop: 10, paddingBottom: 2 },
});
