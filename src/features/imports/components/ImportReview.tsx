import type { ReactElement } from 'react';
import type { ImportJob } from '../../../core/api/generated/types';
import type { ApiMutation } from '../../../core/queries/useApiMutation';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { EmptyState } from '../../../ui/components/EmptyState';
import { IconButton } from '../../../ui/components/IconButton';
import { ErrorNotice, OfflineNote } from '../../../ui/components/Notice';
import { QueryView } from '../../../ui/components/QueryView';
import { Footer, Screen } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { formatCount } from '../../../ui/format/text';
import { IMPORT_TITLE } from '../imports.messages';
import type { Spreadsheet } from '../readSpreadsheet';
import { useImportDraft, type Preview } from '../useImportDraft';
import { useImportPairs } from '../useImports';
import { PreviewList, type ShoeRequestHandlers } from './PreviewList';

const reviewSkeleton = (
  <Skeleton>
    <SkeletonBlock height={126} />
    <SkeletonBlock width="60%" height={30} />
    <SkeletonBlock height={46} />
    {Array.from({ length: 6 }, (_, index) => (
      <SkeletonBlock key={index} height={62} />
    ))}
  </Skeleton>
);

function countReadyPairs(preview: Preview | undefined): number {
  const readyRows = preview?.rows.filter(row => row.status === 'ready') ?? [];
  return readyRows.reduce((sum, row) => sum + (row.quantity ?? 0), 0);
}

interface ImportReviewProps extends ShoeRequestHandlers {
  spreadsheet: Spreadsheet;
  picker: ApiMutation<void>;
  onBack(): void;
  onImported(job: ImportJob): void;
}

export function ImportReview({
  spreadsheet,
  picker,
  onBack,
  onImported,
  ...shoeRequestHandlers
}: ImportReviewProps): ReactElement {
  const draft = useImportDraft(spreadsheet);
  const importMutation = useImportPairs(onImported);
  const changeFileSheet = useSheet();
  const hasCorrections = draft.corrections.size > 0;
  const pairCount = countReadyPairs(draft.data);

  async function changeFile(): Promise<void> {
    await changeFileSheet.closeSheet();
    picker.mutate();
  }

  function submitImport(): void {
    picker.reset();
    importMutation.mutate({
      rows: spreadsheet.rows,
      fileName: spreadsheet.name,
      corrections: [...draft.corrections.values()],
      ...draft.settings,
    });
  }

  if (!draft.data && draft.error?.status === 422) {
    return (
      <Screen title={IMPORT_TITLE} onBack={onBack}>
        <EmptyState
          icon="file-alert-outline"
          title="We can’t import that file"
          message={(picker.error ?? draft.error).message}
        >
          <Button label="Choose another file" isLoading={picker.isPending} onPress={changeFile} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={IMPORT_TITLE}
      onBack={onBack}
      actions={
        hasCorrections && (
          <IconButton icon="undo" label="Undo last change" onPress={draft.undoCorrections} />
        )
      }
    >
      <QueryView query={draft} skeleton={reviewSkeleton}>
        {preview => (
          <>
            <PreviewList
              fileName={spreadsheet.name}
              preview={preview}
              draft={draft}
              onChangeFile={hasCorrections ? changeFileSheet.openSheet : changeFile}
              {...shoeRequestHandlers}
            />
            <Footer>
              <ErrorNotice error={draft.error ?? picker.error ?? importMutation.error} />
              <OfflineNote action="import" />
              {draft.error ? (
                <Button label="Try again" requiresNetwork onPress={draft.refetch} />
              ) : (
                <Button
                  label={
                    pairCount > 0
                      ? `Import ${formatCount(pairCount, 'pair')}`
                      : 'Nothing to import yet'
                  }
                  requiresNetwork
                  disabled={pairCount === 0}
                  isLoading={importMutation.isPending || !draft.isCurrent}
                  onPress={submitImport}
                />
              )}
            </Footer>
          </>
        )}
      </QueryView>
      <ConfirmSheet
        controller={changeFileSheet}
        title="Choose another file?"
        message="The fixes you made to this one will be lost."
        confirmLabel="Choose another file"
        isDestructive
        onConfirm={changeFile}
      />
      <DiscardGuard hasUnsavedChanges={hasCorrections} />
    </Screen>
  );
}
