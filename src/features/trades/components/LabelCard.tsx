import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Parcel, TradeSide } from '../../../core/api/generated/types';
import { Card, Column, Divider, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { listPackingSteps } from '../trades.messages';
import { TrackingNumber } from './TrackingNumber';

export function LabelCard({ parcel, side }: { parcel: Parcel; side: TradeSide }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {parcel.trackingNumber !== null && (
        <>
          <TrackingNumber
            label={joinDetails('Your prepaid label', parcel.carrier)}
            trackingNumber={parcel.trackingNumber}
          />
          <Divider />
        </>
      )}
      {listPackingSteps(side, parcel).map((step, index) => (
        <Row key={step} accessible align="flex-start" gap={10}>
          <View style={styles.stepNumber}>
            <Text variant="badge">{index + 1}</Text>
          </View>
          <Column flex={1}>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colours => ({
  stepNumber: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.surface,
  },
}));
