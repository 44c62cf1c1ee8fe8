import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MemberSummary } from '../../../core/api/generated/types';
import { Card, Divider, Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Pill, type PillProps } from '../../../ui/components/Pill';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatUsername, joinDetails } from '../../../ui/format/text';
import { formatDate, formatDateTime } from '../../../ui/format/time';
import { TimeLeft } from '../../offers/components/TimeLeft';

interface SummaryCardProps {
  member: MemberSummary;
  /** Shown under the member's name. */
  subtitle: string;
  pill: PillProps;
  /** Describes `children` for screen readers. */
  termsLabel: string;
  headline: string | null;
  deadline: string | null;
  updatedAt: string;
  onPress(): void;
}

/** The frame that offer and trade cards share. Children are the pairs and the cash. */
export function SummaryCard({
  member,
  subtitle,
  pill,
  termsLabel,
  headline,
  deadline,
  updatedAt,
  onPress,
  children,
}: PropsWithChildren<SummaryCardProps>): ReactElement {
  const label = joinDetails(
    formatUsername(member.username),
    subtitle,
    pill.label,
    termsLabel,
    headline,
    deadline && `Until ${formatDateTime(deadline)}`,
  );
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.card}>
      <Card>
        <Row gap={8} justify="space-between" wraps>
          <Pill {...pill} />
          {deadline ? (
            <TimeLeft deadline={deadline} />
          ) : (
            <Text variant="caption" colour="secondaryText">
              {formatDate(updatedAt)}
            </Text>
          )}
        </Row>
        {headline !== null && <Text variant="bodyStrong">{headline}</Text>}
        {children}
        <Divider />
        <Row>
          <MemberIdentity member={member} detail={subtitle} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
});
