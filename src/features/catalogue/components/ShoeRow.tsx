import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Shoe } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { Pill, type PillProps } from '../../../ui/components/Pill';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { describeShoe } from '../catalogue.messages';

interface ShoeRowProps {
  shoe: Shoe;
  /** Replaces the SKU and value under the name. */
  detail?: string;
  /** Replaces the pill that marks a pending shoe. */
  pill?: PillProps;
  onPress?(): void;
  /** A control at the end of the row, outside its touch area. */
  action?: ReactNode;
  hasChevron?: boolean;
  imageSize?: number;
}

function getReviewPill({ status, declineReason }: Shoe): PillProps | undefined {
  if (declineReason) {
    return { tone: 'danger', label: 'Declined' };
  }
  return status === 'pending' ? { tone: 'accent', label: 'In review' } : undefined;
}

/** Children go under the detail line. */
export function ShoeRow({
  shoe,
  detail = describeShoe(shoe),
  pill = getReviewPill(shoe),
  onPress,
  action,
  hasChevron,
  imageSize = 72,
  children,
}: PropsWithChildren<ShoeRowProps>): ReactElement {
  const content = (
    <>
      <ShoeTile url={shoe.stockImageUrl} size={imageSize} />
      <Column flex={1} gap={3}>
        <Text variant="bodyStrong">{shoe.name}</Text>
        <Text variant="caption" colour="secondaryText">
          {detail}
        </Text>
        {pill && <Pill {...pill} />}
        {children}
      </Column>
      {hasChevron && <Icon name="chevron-right" colour="secondaryText" />}
    </>
  );

  return (
    <Row gap={10}>
      {onPress ? (
        <Touchable
          aria-label={joinDetails(shoe.name, detail, pill?.label)}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <Row style={styles.content}>{content}</Row>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 11 },
});
