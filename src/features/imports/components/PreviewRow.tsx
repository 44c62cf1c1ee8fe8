import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ImportRow, Shoe } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { createThemedStyles, useColours } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import type { RowChanges } from '../corrections';
import { formatRowDetails, formatSource, SKIP_REASON_LABELS } from '../imports.messages';

const IMAGE_SIZE = 56;
/** In a narrower window, a skipped row has room for its button or its image, but not both. */
const MIN_WIDTH_WITH_BUTTON = 360;

export interface PreviewRowProps {
  row: ImportRow;
  shoe: Shoe | undefined;
  isPending: boolean;
  onEdit(): void;
  onChange(changes: RowChanges): void;
}

/** A row that is ready or skipped. */
export function PreviewRow({
  row,
  shoe,
  isPending,
  onEdit,
  onChange,
}: PreviewRowProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_WITH_BUTTON);
  const describedShoe = shoe ?? row.proposedShoe;
  const title = describedShoe?.name ?? (formatSource(row) || 'No shoe');
  const details = describedShoe ? formatRowDetails(row, describedShoe) : undefined;
  const skipLabel = row.skipReason && SKIP_REASON_LABELS[row.skipReason];
  const tile = shoe ? (
    <ShoeTile url={shoe.stockImageUrl} size={IMAGE_SIZE} />
  ) : (
    <Column align="center" justify="center" style={styles.emptyTile}>
      <Icon name="shoe-sneaker" size={28} colour="secondaryText" />
    </Column>
  );
  const readyMark = isPending ? (
    <ActivityIndicator color={colours.accent} />
  ) : (
    <Icon name="check-circle" colour="success" />
  );

  return (
    <Row gap={8} style={styles.row}>
      <Touchable
        aria-label={joinDetails(`Edit row ${row.row}`, title, details, skipLabel)}
        onPress={onEdit}
        style={styles.summary}
      >
        {!(isNarrow && skipLabel) && tile}
        <Column flex={1}>
          <Text
            variant="bodyStrong"
            colour={skipLabel ? 'secondaryText' : 'text'}
            numberOfLines={2}
          >
            {title}
          </Text>
          {details !== undefined && (
            <Text variant="caption" colour="secondaryText">
              {details}
            </Text>
          )}
          {skipLabel !== null && (
            <Text variant="caption" colour="accentText">
              {joinDetails(`Row ${row.row}`, skipLabel)}
            </Text>
          )}
        </Column>
        {skipLabel === null && readyMark}
      </Touchable>
      {skipLabel !== null && (
        <Button
          label="Include"
          aria-label={`Include row ${row.row}`}
          variant="muted"
          isCompact
          isLoading={isPending}
          onPress={() => onChange({ isIncluded: true })}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colours => ({
  row: { borderBottomWidth: 1, borderBottomColor: colours.border },
  emptyTile: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
}));
