import type { PropsWithChildren, ReactElement } from 'react';
import type { PairDetail } from '../../../core/api/generated/types';
import { Column, Row, Section } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { Pill } from '../../../ui/components/Pill';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { Stat } from '../../../ui/components/Stat';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { formatSize } from '../../catalogue/sizes';
import { PhotoCarousel } from '../../media/components/PhotoCarousel';
import { CONDITION_LABELS, describeBox, formatKnownEstimate } from '../closet.messages';

/** The listing as every member sees it. Children go under the shoe's name. */
export function PairOverview({
  pair,
  children,
}: PropsWithChildren<{ pair: PairDetail }>): ReactElement {
  const { shoe } = pair;
  const estimate = formatKnownEstimate(pair.estimatedValueCents);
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
          {shoe.colourway}
        </Text>
      </Column>
      {children}
      <Row wraps gap={12} justify="space-between">
        <Stat label="US size" value={formatSize(pair.sizeUS, shoe.sizeCategory)} />
        <Stat label="Condition" value={CONDITION_LABELS[pair.condition]} />
        <Stat label="Est. value" value={estimate ?? 'Not yet'} />
      </Row>
      <Row wraps gap={8}>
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

export function MarketDataRow({ onPress }: { onPress(): void }): ReactElement {
  return (
    <ListRow
      icon="chart-line"
      title="Market data"
      detail="Value, demand and past trades"
      onPress={onPress}
    />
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
