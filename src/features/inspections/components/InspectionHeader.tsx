import type { ReactElement } from 'react';
import { Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { Text } from '../../../ui/components/Text';
import { formatUsername } from '../../../ui/format/text';
import type { SideProps } from '../inspectionSides';
import { DuePill } from './DuePill';

export interface SideSelectionProps extends SideProps {
  onSelectSide(userId: string): void;
}

export function InspectionHeader({
  inspection,
  side,
  onSelectSide,
  disabled,
}: SideSelectionProps & { disabled?: boolean }): ReactElement {
  return (
    <>
      <Row wraps gap={6} justify="space-between">
        <Text role="heading" variant="title">
          {inspection.code}
        </Text>
        {side.dueAt === null ? (
          <Pill label={inspection.statusLabel} />
        ) : (
          <DuePill dueAt={side.dueAt} />
        )}
      </Row>
      <SegmentedControl
        label="Sender"
        segments={inspection.sides.map(({ userId, member, statusPill }) => ({
          value: userId,
          label: formatUsername(member.username),
          detail: statusPill.label,
        }))}
        value={side.userId}
        disabled={disabled}
        onChange={onSelectSide}
      />
    </>
  );
}
