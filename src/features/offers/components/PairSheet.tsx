import type { ReactElement } from 'react';
import type { PairSnapshot } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column, Row, Section } from '../../../ui/components/Layout';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { Stat } from '../../../ui/components/Stat';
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
              {joinDetails(CONDITION_LABELS[pair.condition], describeBox(pair.hasBox))}
            </Text>
          </Column>
          {pair.flawNote ? (
            <Section title="Flaws" gap={4}>
              <Text>{pair.flawNote}</Text>
            </Section>
          ) : null}
          <Row gap={32} wraps>
            <Stat label="Size" value={formatSizeWithScale(pair.sizeUS, pair.shoe.sizeCategory)} />
            <Stat label="Estimated value" value={formatEstimate(pair.estimatedValueCents)} />
          </Row>
        </>
      )}
    </Sheet>
  );
}
