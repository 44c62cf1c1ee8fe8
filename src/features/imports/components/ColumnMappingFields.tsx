import { useState, type ReactElement } from 'react';
import type { ImportColumn, ImportField } from '../../../core/api/generated/types';
import { Chip } from '../../../ui/components/Chip';
import { Column, Divider, Row } from '../../../ui/components/Layout';
import { Button } from '../../../ui/components/Button';
import { Text } from '../../../ui/components/Text';
import { FIELD_LABELS } from '../imports.messages';

type Mapping = (ImportField | null)[];

const FIELD_OPTIONS = [...Object.keys(FIELD_LABELS), null] as Mapping;

function formatField(field: ImportField | null | undefined): string {
  return field ? FIELD_LABELS[field] : 'Ignore';
}

interface ColumnMappingFieldsProps {
  columns: ImportColumn[];
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

export function ColumnMappingFields({
  columns,
  mapping,
  onChange,
}: ColumnMappingFieldsProps): ReactElement {
  const [expandedIndex, setExpandedIndex] = useState<number>();

  function assignField(columnIndex: number, field: ImportField | null): void {
    const nextMapping = mapping.map(otherField => (otherField === field ? null : otherField));
    nextMapping[columnIndex] = field;
    onChange(nextMapping);
    setExpandedIndex(undefined);
  }

  return (
    <Column gap={8}>
      {columns.map((column, index) => {
        const title = column.title || `Column ${index + 1}`;
        const isExpanded = index === expandedIndex;
        return (
          <Column key={index} gap={8}>
            <Row gap={12}>
              <Column flex={1}>
                <Text variant="bodyStrong" numberOfLines={1}>
                  {title}
                </Text>
                <Text variant="caption" colour="secondaryText" numberOfLines={1}>
                  {column.samples.join(' · ') || 'Empty'}
                </Text>
              </Column>
              <Button
                label={formatField(mapping[index])}
                aria-label={`${title}: ${formatField(mapping[index])}`}
                icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                variant={mapping[index] ? 'muted' : 'secondary'}
                isCompact
                onPress={() => setExpandedIndex(isExpanded ? undefined : index)}
              />
            </Row>
            {isExpanded && (
              <Row role="radiogroup" aria-label={title} gap={6} wraps>
                {FIELD_OPTIONS.map(field => (
                  <Chip
                    key={formatField(field)}
                    role="radio"
                    label={formatField(field)}
                    isSelected={field === mapping[index]}
                    onPress={() => assignField(index, field)}
                  />
                ))}
              </Row>
            )}
            <Divider />
          </Column>
        );
      })}
    </Column>
  );
}
