import type { ReactElement } from 'react';
import { Chip } from '../../../ui/components/Chip';
import { Row, Section } from '../../../ui/components/Layout';
import { QueryView } from '../../../ui/components/QueryView';
import { SkeletonBlock } from '../../../ui/components/Skeleton';
import { FieldMessage } from '../../../ui/components/TextField';
import { toggleValue } from '../../../ui/toggleValue';
import { MIN_TOUCH_SIZE, radii } from '../../../ui/tokens';
import { useBrands } from '../../catalogue/useBrands';

const SKELETON_CHIP_WIDTHS = [64, 80, 76, 112, 72, 92, 68];

interface BrandPickerProps {
  selectedBrands: string[];
  error?: string;
  onChange(brands: string[]): void;
}

export function BrandPicker({ selectedBrands, error, onChange }: BrandPickerProps): ReactElement {
  const brandsQuery = useBrands();

  const skeleton = (
    <Row wraps gap={8}>
      {SKELETON_CHIP_WIDTHS.map(width => (
        <SkeletonBlock key={width} width={width} height={MIN_TOUCH_SIZE} radius={radii.round} />
      ))}
    </Row>
  );

  return (
    <Section title="Favourite brands">
      <QueryView query={brandsQuery} skeleton={skeleton}>
        {brands => (
          <Row wraps gap={8}>
            {brands.map(brand => (
              <Chip
                key={brand}
                role="checkbox"
                label={brand}
                isSelected={selectedBrands.includes(brand)}
                onPress={() => onChange(toggleValue(selectedBrands, brand))}
              />
            ))}
          </Row>
        )}
      </QueryView>
      <FieldMessage error={error} />
    </Section>
  );
}
