import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { describeCash } from '../offers.messages';

interface SwapCashProps {
  cashCents: number;
  isViewerPayer: boolean;
}

/** Goes under a SwapPreview, on the side that adds the cash. */
export function SwapCash({ cashCents, isViewerPayer }: SwapCashProps): ReactElement | null {
  return cashCents === 0 ? null : (
    <Column align={isViewerPayer ? 'flex-start' : 'flex-end'}>
      <Row style={!isViewerPayer && styles.rightSide}>
        <Pill
          label={describeCash(cashCents, isViewerPayer)}
          tone={isViewerPayer ? 'neutral' : 'success'}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  rightSide: { minWidth: '50%', paddingLeft: 4 },
});
