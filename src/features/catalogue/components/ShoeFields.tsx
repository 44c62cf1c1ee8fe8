import type { ReactElement } from 'react';
import { SHOE_LIMITS } from '../../../core/api/generated/constants';
import type { SizeCategory } from '../../../core/api/generated/types';
import type { Form } from '../../../core/forms/useForm';
import { Chip, ChipScroller } from '../../../ui/components/Chip';
import { Column, Section } from '../../../ui/components/Layout';
import { SegmentedControl, type Segment } from '../../../ui/components/SegmentedControl';
import { FieldMessage, TextField } from '../../../ui/components/TextField';
import { SIZE_CATEGORY_LABELS } from '../catalogue.messages';
import type { ShoeFormValues } from '../shoeForm';
import { useBrands } from '../useBrands';

const MAX_BRAND_SUGGESTIONS = 8;

const SIZE_CATEGORY_SEGMENTS: Segment<SizeCategory>[] = (['men', 'women', 'youth'] as const).map(
  value => ({ value, label: SIZE_CATEGORY_LABELS[value] }),
);

/** The fields that identify a shoe, for the member who adds it and the authenticator who corrects it. */
export function ShoeFields({ form }: { form: Form<ShoeFormValues> }): ReactElement {
  const { data: brands = [] } = useBrands();
  const typedBrand = form.values.brand.trim();
  const brandSuggestions = brands
    .filter(
      brand => brand !== typedBrand && brand.toLowerCase().startsWith(typedBrand.toLowerCase()),
    )
    .slice(0, MAX_BRAND_SUGGESTIONS);

  return (
    <>
      <Column gap={8}>
        <TextField
          label="Brand"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={SHOE_LIMITS.maxBrandLength}
          {...form.bindTextField('brand', 'name')}
        />
        {brandSuggestions.length > 0 && (
          <ChipScroller>
            {brandSuggestions.map(brand => (
              <Chip key={brand} label={brand} onPress={() => form.setValue('brand', brand)} />
            ))}
          </ChipScroller>
        )}
      </Column>
      <TextField
        label="Name"
        placeholder="Model and nickname"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={SHOE_LIMITS.maxNameLength}
        {...form.bindTextField('name', 'colourway')}
      />
      <TextField
        label="Colourway"
        hint="As printed on the box, such as White/Black."
        autoCapitalize="words"
        maxLength={SHOE_LIMITS.maxColourwayLength}
        {...form.bindTextField('colourway', 'sku')}
      />
      <TextField
        label="SKU"
        hint="On the box or size tag, like DD1391-100."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={SHOE_LIMITS.maxSkuLength}
        {...form.bindTextField('sku')}
      />
      <Section title="Sizing" gap={8}>
        <SegmentedControl
          label="Sizing"
          role="radio"
          segments={SIZE_CATEGORY_SEGMENTS}
          value={form.values.sizeCategory}
          onChange={sizeCategory => form.setValue('sizeCategory', sizeCategory)}
        />
        <FieldMessage error={form.getFieldError('sizeCategory')} />
      </Section>
    </>
  );
}
