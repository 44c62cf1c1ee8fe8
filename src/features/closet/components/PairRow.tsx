import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClosetItem } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { describeBox, describePair } from '../closet.messages';

interface PairRowProps {
  /** A Closet item or an offer's snapshot of one. */
  pair: Pick<ClosetItem, 'shoe' | 'sizeUS' | 'condition' | 'hasBox' | 'coverUrl'>;
  /** Replaces the size, condition and box under the name. */
  details?: string;
  onPress?(): void;
  /** Outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
  imageSize?: number;
}

/** Children, such as a pill, go under the pair's details. */
export function PairRow({
  pair,
  details = joinDetails(describePair(pair), !pair.hasBox && describeBox(false)),
  onPress,
  trailing,
  imageSize = 72,
  children,
}: PropsWithChildren<PairRowProps>): ReactElement {
  const content = (
    <Row gap={14}>
      <ShoeTile url={pair.coverUrl} size={imageSize} />
      <Column flex={1} gap={3}>
        <Text variant="bodyStrong">{pair.shoe.name}</Text>
        <Text variant="caption" colour="secondaryText">
          {details}
        </Text>
        {children}
      </Column>
    </Row>
  );

  return (
    <Row gap={10}>
      {onPress ? (
        <Touchable
          aria-label={joinDetails(pair.shoe.name, details)}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
