import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IMPORT_DEFAULTS } from '../../../core/api/generated/constants';
import { Button } from '../../../ui/components/Button';
import { Divider } from '../../../ui/components/Layout';
import { ListCard, ListRow } from '../../../ui/components/ListRow';
import { Notice } from '../../../ui/components/Notice';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { formatCount } from '../../../ui/format/text';
import { WILLINGNESS_LABELS } from '../../closet/closet.messages';
import { FIELD_LABELS } from '../imports.messages';
import type { ImportDraft, Preview } from '../useImportDraft';
import { ColumnMappingFields } from './ColumnMappingFields';
import { FileSummary } from './FileSummary';
import { PairAttributeFields } from './PairAttributeFields';

function findMappingWarning({ columns, headerRow }: Preview): string | undefined {
  const fields = columns.map(column => column.field);
  if (!fields.includes('sku') && !fields.includes('name')) {
    return 'We couldn’t tell which column has the SKU or name. Choose it in Columns.';
  }
  if (!fields.includes('size')) {
    return 'We couldn’t tell which column has the size. Choose it in Columns.';
  }
  const labels = fields.flatMap(field => (field ? FIELD_LABELS[field] : []));
  return headerRow === null
    ? `No header row, so we read the columns as ${labels.join(', ')}.`
    : undefined;
}

interface FileCardProps {
  fileName: string;
  preview: Preview;
  draft: ImportDraft;
  onChangeFile(): void;
}

/** The file and how it is read: its column mapping and the values for empty cells. */
export function FileCard({ fileName, preview, draft, onChangeFile }: FileCardProps): ReactElement {
  const sheet = useSheet();
  const { settings, updateSettings } = draft;
  const mapping = settings.mapping ?? preview.columns.map(column => column.field);
  const defaults = { ...IMPORT_DEFAULTS, ...settings.defaults };
  const defaultList = `${WILLINGNESS_LABELS[defaults.willingness]}, ${defaults.hasBox ? 'with box' : 'no box'}`;
  const warning = findMappingWarning(preview);

  return (
    <>
      <ListCard>
        <FileSummary name={fileName} detail={formatCount(preview.rows.length, 'row')}>
          <Button
            label="Change"
            aria-label="Change file"
            variant="plain"
            style={styles.changeButton}
            onPress={onChangeFile}
          />
        </FileSummary>
        <Divider />
        <ListRow
          title={`Columns · ${mapping.filter(Boolean).length} of ${mapping.length} used`}
          detail={`Empty cells: ${defaultList}`}
          onPress={sheet.openSheet}
        />
      </ListCard>
      {warning !== undefined && <Notice tone="accent" message={warning} />}
      <Sheet
        controller={sheet}
        title="Columns"
        footer={<Button label="Done" onPress={sheet.closeSheet} />}
      >
        <ColumnMappingFields
          columns={preview.columns}
          mapping={mapping}
          onChange={nextMapping => updateSettings({ mapping: nextMapping })}
        />
        <Text role="heading" variant="heading">
          For empty cells
        </Text>
        <PairAttributeFields
          values={defaults}
          onChange={changes => updateSettings({ defaults: { ...settings.defaults, ...changes } })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  changeButton: { minHeight: 68, paddingHorizontal: 0 },
});
