import type { PropsWithChildren, ReactElement } from 'react';
import type { InspectionPair } from '../../../core/api/generated/types';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { CONDITION_LABELS, describeBox } from '../../closet/closet.messages';
import { PhotoStrip } from '../../media/components/PhotoStrip';

/** A pair as it was listed when the offer was accepted. Children go under the listing. */
export function ListedPairCard({
  pair,
  children,
}: PropsWithChildren<{ pair: InspectionPair }>): ReactElement {
  const { shoe, flawNote, photoUrls, earlierFail } = pair;
  return (
    <Card>
      <Row gap={12}>
        <ShoeTile url={shoe.stockImageUrl} size={72} />
        <Column accessible flex={1} gap={1}>
          <Text variant="bodyStrong">{shoe.name}</Text>
          <Text variant="caption" colour="secondaryText">
            {joinDetails(shoe.sku, formatSizeWithScale(pair.sizeUS, shoe.sizeCategory))}
          </Text>
          <Text variant="caption" colour="secondaryText">
            {joinDetails(CONDITION_LABELS[pair.condition], describeBox(pair.hasBox))}
          </Text>
        </Column>
      </Row>
      {photoUrls.length > 0 && <PhotoStrip urls={photoUrls} label="Listing photo" size={56} />}
      {flawNote ? (
        <Notice icon="note-text-outline" title="Listed flaws" message={flawNote} />
      ) : null}
      {earlierFail && (
        <Notice
          tone="danger"
          icon="flag-outline"
          title={`This sender’s pair of the same shoe and size was found not authentic on ${formatDate(earlierFail.at)}`}
          message={earlierFail.note}
        >
          <PhotoStrip urls={earlierFail.photoUrls} label="Earlier photo" size={56} isPrivate />
        </Notice>
      )}
      {children}
    </Card>
  );
}
