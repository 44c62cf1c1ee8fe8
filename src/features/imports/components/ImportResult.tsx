import type { ReactElement } from 'react';
import type { ImportJob } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Column, Row, Section } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { Footer, Screen, ScrollBody } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { Stat } from '../../../ui/components/Stat';
import { Text } from '../../../ui/components/Text';
import { formatCount, formatNumber } from '../../../ui/format/text';
import { IMPORT_TITLE } from '../imports.messages';
import { UndoImportSheet, type UndoTarget } from './UndoImportSheet';

const MAX_LISTED_ERRORS = 10;

function UnimportedRows({ errors }: Pick<ImportJob, 'errors'>): ReactElement {
  const hiddenErrorCount = errors.length - MAX_LISTED_ERRORS;
  return (
    <Section title="Not imported" gap={8}>
      {errors.slice(0, MAX_LISTED_ERRORS).map(({ row, message }) => (
        <Text key={row} variant="caption">
          <Text variant="captionStrong">Row {row}: </Text>
          {message}
        </Text>
      ))}
      <Text variant="caption" colour="secondaryText">
        {hiddenErrorCount > 0 && `And ${formatNumber(hiddenErrorCount)} more. `}
        To fix them later, import the same file again. We’ll skip the pairs you already have.
      </Text>
    </Section>
  );
}

interface ImportResultProps {
  job: ImportJob;
  onBack(): void;
  onOpenCloset(filter: { needsPhotos: boolean }): void;
  onRestart(): void;
}

export function ImportResult({
  job,
  onBack,
  onOpenCloset,
  onRestart,
}: ImportResultProps): ReactElement {
  const undoSheet = useSheet<UndoTarget>();
  const { rowsTotal, rowsOk, errors, pairCount, needsPhotosCount } = job;

  return (
    <Screen title={IMPORT_TITLE} onBack={onBack}>
      <ScrollBody>
        <Column gap={10}>
          <Pill label="Imported" tone="success" icon="check" />
          <Text role="heading" variant="title">
            {formatCount(pairCount, 'pair')} added to your Closet
          </Text>
        </Column>
        <Card>
          <Row justify="space-between" gap={12} wraps>
            <Stat label="Rows added" value={formatNumber(rowsOk)} />
            <Stat label="Skipped" value={formatNumber(rowsTotal - rowsOk - errors.length)} />
            <Stat label="To fix" value={formatNumber(errors.length)} />
          </Row>
        </Card>
        {needsPhotosCount > 0 && (
          <Card>
            <Column gap={2}>
              <Text variant="bodyStrong">
                {formatCount(needsPhotosCount, 'used pair needs', 'used pairs need')} photos
              </Text>
              <Text variant="caption" colour="secondaryText">
                Until a used pair has a photo, only you can see it and it can’t be traded.
              </Text>
            </Column>
            <Button
              label="Add photos"
              icon="camera-plus-outline"
              variant="muted"
              onPress={() => onOpenCloset({ needsPhotos: true })}
            />
          </Card>
        )}
        {errors.length > 0 && <UnimportedRows errors={errors} />}
        <Column>
          <Button label="Import another file" variant="plain" onPress={onRestart} />
          {pairCount > 0 && (
            <Button
              label="Undo this import"
              variant="plainDanger"
              onPress={() => undoSheet.openSheet(job)}
            />
          )}
        </Column>
      </ScrollBody>
      <Footer>
        <Button label="View my Closet" onPress={() => onOpenCloset({ needsPhotos: false })} />
      </Footer>
      <UndoImportSheet controller={undoSheet} onUndone={onRestart} />
    </Screen>
  );
}
