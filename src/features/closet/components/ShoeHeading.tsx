import type { ReactElement } from 'react';
import type { Shoe } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatKnownEstimate } from '../closet.messages';

/** Identifies the shoe at the top of a form. */
export function ShoeHeading({ shoe, overline }: { shoe: Shoe; overline: string }): ReactElement {
  const estimate = formatKnownEstimate(shoe.estimatedValueCents);
  return (
    <Row gap={14}>
      <ShoeTile url={shoe.stockImageUrl} size={100} />
      <Column flex={1} gap={2}>
        <Text variant="overline" colour="secondaryText">
          {overline}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {shoe.name}
        </Text>
        <Text variant="caption" colour="secondaryText">
          {joinDetails(shoe.sku, estimate && `about ${estimate}`)}
        </Text>
      </Column>
    </Row>
  );
}
