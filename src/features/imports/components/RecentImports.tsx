import type { ReactElement } from 'react';
import type { RecentImport } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Section } from '../../../ui/components/Layout';
import { ErrorNotice } from '../../../ui/components/Notice';
import { useSheet } from '../../../ui/components/Sheet';
import { formatCount, formatNumber, joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { useRecentImports } from '../useImports';
import { FileSummary } from './FileSummary';
import { UndoImportSheet, type UndoTarget } from './UndoImportSheet';

function formatPairCounts({ pairCount, remainingPairCount }: RecentImport): string {
  const total = formatCount(pairCount, 'pair');
  return remainingPairCount === pairCount
    ? total
    : `${formatNumber(remainingPairCount)} of ${total} left`;
}

/** Renders nothing for a member without imports. */
export function RecentImports(): ReactElement | null {
  const { data: imports = [], error, refetch } = useRecentImports();
  const undoSheet = useSheet<UndoTarget>();
  if (imports.length === 0 && !error) {
    return null;
  }

  return (
    <Section title="Recent imports" gap={12}>
      <ErrorNotice error={error} />
      {error && <Button label="Try again" variant="secondary" onPress={refetch} />}
      {imports.map(job => (
        <FileSummary
          key={job.id}
          name={job.fileName ?? 'Spreadsheet'}
          detail={joinDetails(formatDate(job.createdAt), formatPairCounts(job))}
        >
          {job.remainingPairCount > 0 && (
            <Button
              label="Undo"
              aria-label={`Undo ${job.fileName ?? 'import'}`}
              variant="muted"
              isCompact
              requiresNetwork
              onPress={() => undoSheet.openSheet({ id: job.id, pairCount: job.remainingPairCount })}
            />
          )}
        </FileSummary>
      ))}
      <UndoImportSheet controller={undoSheet} />
    </Section>
  );
}
