import type { ReactElement } from 'react';
import { Notice } from '../../../ui/components/Notice';
import { formatCount, formatNumber } from '../../../ui/format/text';

interface PartialListNoticeProps {
  /** Undefined while online. */
  offlineCount: number | undefined;
  totalCount: number;
  noun: string;
}

/** Says that an offline list, and a search of it, covers only the items saved on the phone. */
export function PartialListNotice({
  offlineCount,
  totalCount,
  noun,
}: PartialListNoticeProps): ReactElement | null {
  return offlineCount === undefined || offlineCount >= totalCount ? null : (
    <Notice
      icon="cloud-off-outline"
      message={`This phone has ${formatNumber(offlineCount)} of your ${formatCount(totalCount, noun)}. Reconnect to see and search the rest.`}
    />
  );
}
