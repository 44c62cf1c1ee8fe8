import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueueEntry } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatUsername, joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { describePairsPreview } from '../inspections.messages';
import type { LookupProps } from './CodeField';
import { DuePill } from './DuePill';

export function QueueRow({
  entry,
  onOpenParcel,
}: LookupProps & { entry: QueueEntry }): ReactElement {
  const { tradeId, userId, dueAt, pairsPreview } = entry;
  return (
    <Touchable onPress={() => onOpenParcel({ tradeId, userId })} style={styles.row}>
      <ShoeTile url={pairsPreview.coverUrl} size={64} />
      <Column flex={1} gap={1}>
        <Row wraps gap={4} justify="space-between">
          <Text variant="bodyStrong">{entry.code}</Text>
          {dueAt === null ? (
            <Text variant="caption" colour="secondaryText">
              Since {formatDate(entry.listedAt)}
            </Text>
          ) : (
            <DuePill dueAt={dueAt} />
          )}
        </Row>
        <Text variant="caption" numberOfLines={2}>
          {describePairsPreview(pairsPreview)}
        </Text>
        <Text variant="caption" colour="secondaryText">
          {joinDetails(formatUsername(entry.username), entry.label)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});
