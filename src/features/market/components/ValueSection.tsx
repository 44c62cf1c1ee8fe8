import type { ReactElement } from 'react';
import type { ShoeDetail, SizeMarket } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { Stat } from '../../../ui/components/Stat';
import { Text } from '../../../ui/components/Text';
import { formatEstimate } from '../../../ui/format/money';
import { formatNumber } from '../../../ui/format/text';
import { useIsOnline } from '../../../ui/hooks/useIsOnline';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { describeEstimateSource } from '../market.messages';
import { ValueChart } from './ValueChart';

interface ValueSectionProps {
  detail: ShoeDetail;
  sizeMarket: SizeMarket;
}

function describeMissingChart(tradeCount: number, isOnline: boolean): string {
  if (tradeCount === 0) {
    return 'No trades in this size yet';
  }
  if (tradeCount === 1) {
    return 'One trade in this size so far';
  }
  return isOnline ? 'Loading the chart…' : 'Reconnect to see this size’s chart';
}

/** The headline figures and the selected size's value chart. */
export function ValueSection({ detail, sizeMarket }: ValueSectionProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const points = detail.selectedSize.sizeUS === sizeMarket.sizeUS ? detail.valuePoints : [];

  return (
    <Column gap={10}>
      <Column gap={2}>
        <Row justify="space-between" gap={8} wraps>
          <Stat
            label={`Value · ${formatSizeWithScale(sizeMarket.sizeUS, detail.sizeCategory)}`}
            value={formatEstimate(sizeMarket.estimatedValueCents)}
          />
          <Stat label="Supply" value={formatNumber(detail.supply)} />
          <Stat label="Demand" value={formatNumber(detail.demand)} />
        </Row>
        <Text variant="caption" colour="secondaryText">
          {describeEstimateSource(sizeMarket, detail.estimatedValueCents)}
        </Text>
      </Column>
      {points.length > 1 ? (
        <ValueChart points={points} />
      ) : (
        <Column align="center" justify="center" gap={4} style={styles.emptyChart}>
          <Icon name="chart-line-variant" size={26} colour="accent" />
          <Text variant="caption" colour="secondaryText" align="center">
            {describeMissingChart(sizeMarket.tradeCount, isOnline)}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colours => ({
  // As tall as the chart, so that the size strip below does not move when the size changes.
  emptyChart: { minHeight: 102, borderRadius: radii.control, backgroundColor: colours.surface },
}));
