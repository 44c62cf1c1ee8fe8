import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import type { ValuePoint } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { formatDate } from '../../../ui/format/time';
import { useColours } from '../../../ui/theme';

const PLOT_HEIGHT = 80;
const MARKER_RADIUS = 4;
/** Keeps some fill under the lowest value. */
const BASELINE_GAP = 14;

/** Trades are spaced evenly rather than by date, since several can share a day. */
function calculateCoordinates(points: ValuePoint[], width: number): { x: number; y: number }[] {
  const values = points.map(point => point.valueCents);
  const maxValue = Math.max(...values);
  const valueRange = maxValue - Math.min(...values);
  return values.map((value, index) => {
    const fractionFromTop = valueRange === 0 ? 0.5 : (maxValue - value) / valueRange;
    return {
      x: (index / (values.length - 1)) * (width - MARKER_RADIUS),
      y: MARKER_RADIUS + fractionFromTop * (PLOT_HEIGHT - MARKER_RADIUS - BASELINE_GAP),
    };
  });
}

function describePoint({ at, valueCents }: ValuePoint): string {
  return joinDetails(formatDate(at), formatEstimate(valueCents));
}

/** `points` holds at least two trades, oldest first. */
export function ValueChart({ points }: { points: ValuePoint[] }): ReactElement {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const coordinates = calculateCoordinates(points, width);
  const line = coordinates.map(({ x, y }) => `${x},${y}`).join(' ');
  const marker = coordinates.at(-1);
  const labels = points.map(describePoint);

  return (
    <Column
      accessible
      role="img"
      aria-label={`Value chart of ${points.length} trades, from ${labels[0]} to ${labels.at(-1)}`}
      gap={4}
    >
      <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && marker && (
          <Svg width={width} height={PLOT_HEIGHT}>
            <Polygon
              points={`0,${PLOT_HEIGHT} ${line} ${marker.x},${PLOT_HEIGHT}`}
              fill={colours.surface}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colours.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colours.text} />
          </Svg>
        )}
      </View>
      <Row justify="space-between" wraps>
        <Text variant="caption" colour="secondaryText">
          {labels[0]}
        </Text>
        <Text variant="captionStrong">{labels.at(-1)}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
});
