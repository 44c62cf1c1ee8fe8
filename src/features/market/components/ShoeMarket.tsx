import type { ReactElement } from 'react';
import type { ShoeDetail } from '../../../core/api/generated/types';
import { Section } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatCount, formatNumber } from '../../../ui/format/text';
import { ShoeReviewNotice } from '../../catalogue/components/ShoeReviewNotice';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { SizeScroller } from '../../closet/components/SizeScroller';
import { getSizeMarket } from '../sizeMarket';
import { ValueSection } from './ValueSection';

interface ShoeMarketProps {
  detail: ShoeDetail;
  sizeUS: number;
  onChangeSize(sizeUS: number): void;
}

function describeAvailability(detail: ShoeDetail, sizeUS: number): string {
  const { availableCount } = getSizeMarket(detail, sizeUS);
  return availableCount > 0 ? formatCount(availableCount, 'pair') : 'None';
}

function describeDemand(detail: ShoeDetail, sizeUS: number): string {
  if (detail.demand === 0) {
    return 'No collectors want this shoe yet.';
  }
  const subject = formatCount(detail.demand, 'collector wants', 'collectors want');
  const { demand } = getSizeMarket(detail, sizeUS);
  const size = formatSizeWithScale(sizeUS, detail.sizeCategory);
  return `${subject} this shoe, ${demand > 0 ? formatNumber(demand) : 'none'} in ${size}.`;
}

export function ShoeMarket({ detail, sizeUS, onChangeSize }: ShoeMarketProps): ReactElement {
  if (detail.status === 'pending') {
    return (
      <ShoeReviewNotice
        shoe={detail}
        queuedMessage="Its value and owners will appear once our team has checked the details you sent."
      />
    );
  }
  return (
    <>
      <ValueSection detail={detail} sizeMarket={getSizeMarket(detail, sizeUS)} />
      <Section title="Available by size">
        <SizeScroller
          sizeCategory={detail.sizeCategory}
          value={sizeUS}
          onChange={onChangeSize}
          getDetail={size => describeAvailability(detail, size)}
        />
        <Text variant="caption" colour="secondaryText">
          {describeDemand(detail, sizeUS)}
        </Text>
      </Section>
    </>
  );
}
