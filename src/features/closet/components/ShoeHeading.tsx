import type { ReactElement } from 'react';
import type { Shoe } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { REGULAR_PHONE_WIDTH } from '../../../ui/tokens';
import { formatKnownEstimate } from '../closet.messages';

/** Identifies the shoe at the top of a form. */
export function ShoeHeading({ shoe, overline }: { shoe: Shoe; overline: string }): ReactElement {
  const estimate = formatKnownEstimate(shoe.estimatedValueCents);
  const isNarrow = useIsNarrowLayout(REGULAR_PHONE_WIDTH);
  return (
    <Row gap={14}>
      <ShoeTile url={shoe.stockImageUrl} size={isNarrow ? 84 : 100} />
      <Column flex={1} gap={2}>
        <Text variant="overline" colour="secondaryText">
          {overline}
        </Text>
        <Text role="heading" variant={isNarrow ? 'subheading' : 'heading'}>
          {shoe.name}
        </Text>
        <Text variant="caption" colour="secondaryText">
          {joinDetails(shoe.sku, estimate && `about\u00A0${estimate}`)}
        </Text>
      </Column>
    </Row>
  );
}
