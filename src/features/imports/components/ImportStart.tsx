import type { ReactElement } from 'react';
import { MAX_IMPORT_ROWS } from '../../../core/api/generated/constants';
import type { ApiMutation } from '../../../core/queries/useApiMutation';
import { Button } from '../../../ui/components/Button';
import { Column, Row } from '../../../ui/components/Layout';
import { ErrorNotice, OfflineNote } from '../../../ui/components/Notice';
import { Footer, Screen, ScrollBody } from '../../../ui/components/Screen';
import { Text } from '../../../ui/components/Text';
import { TitleBlock } from '../../../ui/components/TitleBlock';
import { formatNumber } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { IMPORT_TITLE } from '../imports.messages';
import { MAX_IMPORT_MEGABYTES } from '../readSpreadsheet';
import { useSaveTemplate } from '../useExportCloset';
import { RecentImports } from './RecentImports';

const EXAMPLE_ROWS = [
  ['SKU or name', 'Size', 'Condition'],
  ['DD1391-100', '10.5', 'Deadstock'],
  ['yeezy zebra', '11', 'VNDS'],
  ['DD1503-101', '8.5W', 'DS, no box'],
];
const EXAMPLE_COLUMN_STYLES = [{ flex: 9 }, { flex: 4 }, { flex: 7 }];

function ExampleSheet(): ReactElement {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="img"
      aria-label="An example sheet with SKU or name, size and condition columns"
      style={styles.sheet}
    >
      {EXAMPLE_ROWS.map((cells, rowIndex) => (
        <Row
          key={cells[0]}
          gap={6}
          style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.dataRow]}
        >
          {cells.map((cell, columnIndex) => (
            <Text
              key={cell}
              variant={rowIndex === 0 ? 'overline' : 'caption'}
              colour={rowIndex === 0 ? 'secondaryText' : 'text'}
              maxFontSizeMultiplier={1.2}
              style={EXAMPLE_COLUMN_STYLES[columnIndex]}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface ImportStartProps {
  picker: ApiMutation<void>;
  onBack(): void;
}

export function ImportStart({ picker, onBack }: ImportStartProps): ReactElement {
  const template = useSaveTemplate();
  return (
    <Screen title={IMPORT_TITLE} onBack={onBack}>
      <ScrollBody>
        <TitleBlock
          title="Bring your whole collection"
          message="Use the spreadsheet you already keep, with its columns in any order. You’ll see every row before anything is added."
        />
        <Column gap={8}>
          <ExampleSheet />
          <Text variant="caption" colour="secondaryText">
            A CSV file of up to {formatNumber(MAX_IMPORT_ROWS)} rows and {MAX_IMPORT_MEGABYTES} MB.
            Other columns, such as prices and notes, are never saved.
          </Text>
        </Column>
        <Button
          label="Save a template"
          icon="tray-arrow-down"
          variant="secondary"
          requiresNetwork
          isLoading={template.isPending}
          onPress={template.mutate}
        />
        <RecentImports />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={picker.error} />
        <OfflineNote action="import pairs" />
        <Button
          label="Choose a CSV file"
          requiresNetwork
          isLoading={picker.isPending}
          onPress={picker.mutate}
        />
      </Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles(colours => ({
  sheet: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
  },
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  headerRow: { backgroundColor: colours.surface },
  dataRow: { borderTopWidth: 1, borderTopColor: colours.border },
}));
