import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/components/IconButton';
import { Column } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { OfflineNote } from '../../../ui/components/Notice';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { useIsOnline } from '../../../ui/hooks/useIsOnline';
import { useExportCloset } from '../../imports/useExportCloset';

interface ClosetMenuProps {
  onSelectPairs(): void;
  onImport(): void;
}

/** The "…" button of the Closet's header, with its sheet. */
export function ClosetMenu({ onSelectPairs, onImport }: ClosetMenuProps): ReactElement {
  const sheet = useSheet();
  const exportCloset = useExportCloset();
  const isOnline = useIsOnline();
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Closet options"
        variant="header"
        isLoading={exportCloset.isPending}
        onPress={sheet.openSheet}
      />
      <Sheet controller={sheet} title="Your Closet">
        <Column>
          <ListRow
            icon="checkbox-multiple-marked-circle-outline"
            title="Select pairs"
            detail="Change willingness or delete several"
            onPress={() => sheet.closeSheet().then(onSelectPairs)}
          />
          <ListRow
            icon="file-import-outline"
            title="Import a spreadsheet"
            detail="Add many pairs from a CSV file"
            disabled={!isOnline}
            onPress={() => sheet.closeSheet().then(onImport)}
          />
          <ListRow
            icon="file-export-outline"
            title="Export as CSV"
            detail="Save a copy of every pair"
            disabled={!isOnline}
            onPress={() => sheet.closeSheet().then(() => exportCloset.mutate())}
          />
        </Column>
        <OfflineNote action="import or export" />
      </Sheet>
    </>
  );
}
