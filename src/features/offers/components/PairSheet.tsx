import type { ReactElement } from 'react';
import type { PairSnapshot } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column, Section } from '../../../ui/components/Layout';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { CONDITION_LABELS, describeBox } from '../../closet/closet.messages';
import { PhotoCarousel } from '../../media/components/PhotoCarousel';

/** A pair's photos, condition and flaw note, shown without leaving the offer. */
export function PairSheet({
  controller,
}: {
  controller: SheetController<PairSnapshot>;
}): ReactElement {
  const pair = controller.value;
  return (
    <Sheet
      controller={controller}
      footer={<Button label="Close" variant="secondary" onPress={controller.closeSheet} />}
    >
      {pair && (
        <>
          <PhotoCarousel
            urls={pair.photoUrls.length > 0 ? pair.photoUrls : [pair.coverUrl]}
            isIllustration={pair.shoe.isIllustration}
          />
          <Column gap={4}>
            <Text variant="overline" colour="secondaryText">
              {joinDetails(pair.shoe.brand, pair.shoe.sku)}
            </Text>
            <Text role="heading" variant="heading">
              {pair.shoe.name}
            </Text>
            <Text colour="secondaryText">
              {joinDetails(
                formatSizeWithScale(pair.sizeUS, pair.shoe.sizeCategory),
                CONDITION_LABELS[pair.condition],
                describeBox(pair.hasBox),
              )}
            </Text>
            <Text variant="bodyStrong">
              Estimated value {formatEstimate(pair.estimatedValueCents)}
            </Text>
          </Column>
          {pair.flawNote ? (
            <Section title="Flaws" gap={4}>
              <Text>{pair.flawNote}</Text>
            </Section>
          ) : null}
        </>
      )}
    </Sheet>
  );
}
