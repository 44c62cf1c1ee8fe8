import type { PropsWithChildren, ReactElement } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { Column, Row, Section } from '../../../ui/components/Layout';
import { Pill, type PillProps } from '../../../ui/components/Pill';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { formatColourway } from '../../catalogue/catalogue.messages';
import { PhotoCarousel } from '../../media/components/PhotoCarousel';
import { describeBox } from '../closet.messages';
import { PairFacts } from './PairFacts';

/** The listing as every member sees it. Children go under the shoe's name. */
export function PairOverview({
  pair,
  statusPill,
  children,
}: PropsWithChildren<{ pair: PairDetail; statusPill?: PillProps }>): ReactElement {
  const { shoe } = pair;
  return (
    <>
      <PhotoCarousel
        urls={pair.photoUrls.length > 0 ? pair.photoUrls : [pair.coverUrl]}
        isIllustration={shoe.isIllustration}
      />
      <Column gap={3}>
        <Text variant="overline" colour="secondaryText">
          {joinDetails(shoe.brand, shoe.sku)}
        </Text>
        <Text role="heading" variant="heading">
          {shoe.name}
        </Text>
        <Text variant="caption" colour="secondaryText">
          {formatColourway(shoe.colourway)}
        </Text>
      </Column>
      {children}
      <PairFacts pair={pair} />
      <Row wraps gap={8}>
        {statusPill && <Pill {...statusPill} />}
        {pair.isOnWishlist && <Pill tone="accent" icon="heart" label="On your Wishlist" />}
        <Pill icon="package-variant-closed" label={describeBox(pair.hasBox)} />
        {pair.verifiedAt ? (
          <Pill
            tone="success"
            icon="shield-check"
            label={`Verified in a trade, ${formatDate(pair.verifiedAt)}`}
          />
        ) : (
          <Pill icon="calendar-blank-outline" label={`Added ${formatDate(pair.createdAt)}`} />
        )}
      </Row>
      {pair.flawNote !== null && (
        <Section title="Flaws" gap={4}>
          <Text>{pair.flawNote}</Text>
        </Section>
      )}
    </>
  );
}

export function PairDetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={260} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="85%" height={24} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
    </Skeleton>
  );
}
