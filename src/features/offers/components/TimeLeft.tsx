import type { ReactElement } from 'react';
import { Icon } from '../../../ui/components/Icon';
import { Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatTimeLeft } from '../../../ui/format/time';
import { useCurrentTime } from '../../../ui/hooks/useCurrentTime';

const URGENCY_THRESHOLD_MS = 6 * 60 * 60_000;

export function TimeLeft({ deadline }: { deadline: string }): ReactElement {
  const now = useCurrentTime();
  const colour = Date.parse(deadline) - now < URGENCY_THRESHOLD_MS ? 'danger' : 'secondaryText';
  return (
    <Row gap={4}>
      <Icon name="clock-outline" size={15} colour={colour} />
      <Text variant="chip" colour={colour}>
        {formatTimeLeft(deadline, now)}
      </Text>
    </Row>
  );
}
