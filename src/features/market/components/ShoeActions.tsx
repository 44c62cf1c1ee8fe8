import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Shoe, ShoeDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Row } from '../../../ui/components/Layout';
import { Footer } from '../../../ui/components/Screen';
import { useSheet } from '../../../ui/components/Sheet';
import { QuickAddSheet, type PairPreset } from '../../closet/components/QuickAddSheet';
import { describeOwnersAction } from '../market.messages';

interface ShoeActionsProps {
  shoe: ShoeDetail;
  sizeUS: number;
  onOpenPairForm(preset: PairPreset): void;
  onSeeOwners(): void;
}

export function ShoeActions({
  shoe,
  sizeUS,
  onOpenPairForm,
  onSeeOwners,
}: ShoeActionsProps): ReactElement {
  const quickAddSheet = useSheet<Shoe>();
  const isApproved = shoe.status === 'approved';
  return (
    <>
      <Footer>
        <Row gap={8} align="stretch" wraps>
          <Button
            label="Add to Closet"
            variant={isApproved ? 'secondary' : 'primary'}
            onPress={() => quickAddSheet.openSheet(shoe)}
            style={styles.secondaryAction}
          />
          {isApproved && (
            <Button
              label={describeOwnersAction(shoe, sizeUS)}
              onPress={onSeeOwners}
              style={styles.primaryAction}
            />
          )}
        </Row>
      </Footer>
      <QuickAddSheet
        controller={quickAddSheet}
        initialSizeUS={sizeUS}
        onOpenFullForm={onOpenPairForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondaryAction: { flexGrow: 1 },
  primaryAction: { flexGrow: 5 },
});
