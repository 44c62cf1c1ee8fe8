import type { ReactElement } from 'react';
import type { ImportRow } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { ShoeRow } from '../../catalogue/components/ShoeRow';
import { formatSource } from '../imports.messages';
import type { Preview } from '../useImportDraft';

interface ShoeChoicesProps {
  row: ImportRow;
  selectedShoeId: string | null;
  shoesById: Preview['shoesById'];
  onSelect(shoeId: string): void;
  onSearchCatalogue(): void;
  onAddUnlistedShoe(): void;
}

/** A row's shoe or its suggestions, and the ways to find another. */
export function ShoeChoices({
  row,
  selectedShoeId,
  shoesById,
  onSelect,
  onSearchCatalogue,
  onAddUnlistedShoe,
}: ShoeChoicesProps): ReactElement {
  const shoes = [row.shoeId, ...row.suggestedShoeIds].flatMap(id => shoesById.get(id) ?? []);
  return (
    <Column gap={6}>
      <Text variant="caption" colour="secondaryText" numberOfLines={3}>
        In your file: {formatSource(row) || 'no SKU or name'}
      </Text>
      <Column role="radiogroup" aria-label="Shoe">
        {shoes.map(shoe => {
          const isSelected = shoe.id === selectedShoeId;
          return (
            <Touchable
              key={shoe.id}
              role="radio"
              aria-label={joinDetails(shoe.name, shoe.sku)}
              aria-checked={isSelected}
              onPress={() => onSelect(shoe.id)}
            >
              <ShoeRow
                shoe={shoe}
                imageSize={56}
                action={<Icon name={isSelected ? 'check-circle' : 'circle-outline'} />}
              />
            </Touchable>
          );
        })}
      </Column>
      <Row gap={8} wraps>
        <Button
          label="Search"
          aria-label="Search the catalogue"
          icon="magnify"
          variant="muted"
          isCompact
          onPress={onSearchCatalogue}
        />
        <Button
          label="Add as unlisted"
          aria-label="Add as unlisted shoe"
          icon="plus"
          variant="muted"
          isCompact
          onPress={onAddUnlistedShoe}
        />
      </Row>
    </Column>
  );
}
