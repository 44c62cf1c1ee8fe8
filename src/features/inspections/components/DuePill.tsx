import type { ReactElement } from 'react';
import { Pill } from '../../../ui/components/Pill';
import { formatTimeLeft } from '../../../ui/format/time';
import { useCurrentTime } from '../../../ui/hooks/useCurrentTime';

/** The time left against the centre's one-day aim. */
export function DuePill({ dueAt }: { dueAt: string }): ReactElement {
  const now = useCurrentTime();
  return (
    <Pill
      icon="clock-outline"
      tone={Date.parse(dueAt) > now ? 'accent' : 'danger'}
      label={formatTimeLeft(dueAt, now)}
    />
  );
}
