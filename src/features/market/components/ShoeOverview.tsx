import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShoeDetail } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatCalendarDate } from '../../../ui/format/time';
import { formatColourway } from '../../catalogue/catalogue.messages';
import { PhotoCarousel } from '../../media/components/PhotoCarousel';

export function ShoeOverview({ detail }: { detail: ShoeDetail }): ReactElement {
  return (
    <Column gap={14}>
      <PhotoCarousel
        urls={[detail.stockImageUrl, ...detail.ownerPhotoUrls]}
        isIllustration={detail.isIllustration}
      />
      <Column gap={3}>
        <Text variant="overline" colour="secondaryText" selectable>
          {joinDetails(detail.brand, detail.sku)}
        </Text>
        <Text role="heading" variant="heading">
          {detail.name}
        </Text>
        <Row wraps style={styles.facts}>
          <Text variant="caption" colour="secondaryText">
            {formatColourway(detail.colourway)}
          </Text>
          {detail.releaseDate !== null && (
            <Text variant="caption" colour="secondaryText">
              Released {formatCalendarDate(detail.releaseDate)}
            </Text>
          )}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  facts: { justifyContent: 'space-between', columnGap: 12 },
});
