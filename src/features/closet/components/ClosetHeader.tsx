import type { ReactElement } from 'react';
import { MAX_WANTED_BY_COUNT } from '../../../core/api/generated/constants';
import type { ClosetSummary } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { SkeletonBlock } from '../../../ui/components/Skeleton';
import { Stat } from '../../../ui/components/Stat';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatEstimate } from '../../../ui/format/money';
import { formatCount, formatNumber } from '../../../ui/format/text';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../../ui/theme';
import { GUTTER, MIN_TOUCH_SIZE, radii, REGULAR_PHONE_WIDTH } from '../../../ui/tokens';
import type { ClosetView } from '../useClosetView';
import { ClosetFilterBar, type ClosetFilterProps } from './ClosetFilterBar';
import { PartialListNotice } from './PartialListNotice';

/** One row for each kind of pair that waits for its owner. Pressing it filters the grid. */
function TaskFilters({ summary, filters, onChangeFilters }: ClosetFilterProps): ReactElement[] {
  const styles = useStyles();
  const { needsCorrectionCount, needsPhotosCount } = summary;
  const tasks = [
    {
      state: 'needs_correction',
      icon: 'keyboard-return',
      pairCount: needsCorrectionCount,
      label: `${formatCount(needsCorrectionCount, 'pair')} came back`,
    },
    {
      state: 'needs_photos',
      icon: 'camera-outline',
      pairCount: needsPhotosCount,
      label: `${formatCount(needsPhotosCount, 'pair needs', 'pairs need')} photos`,
    },
  ] as const;

  return tasks
    .filter(task => task.pairCount > 0)
    .map(({ state, icon, label }) => {
      const isActive = filters.state === state;
      return (
        <Touchable
          key={state}
          role="checkbox"
          aria-label={label}
          aria-checked={isActive}
          onPress={() =>
            onChangeFilters({ sort: filters.sort, state: isActive ? undefined : state })
          }
          style={[styles.task, isActive && styles.activeTask]}
        >
          <Icon name={icon} size={18} colour="accentPillText" />
          <Text variant="captionStrong" colour="accentPillText" style={styles.taskLabel}>
            {label}
          </Text>
          <Icon name={isActive ? 'close' : 'chevron-right'} size={18} colour="accentPillText" />
        </Touchable>
      );
    });
}

function ClosetTotals({ summary }: { summary: ClosetSummary }): ReactElement {
  const isNarrow = useIsNarrowLayout(REGULAR_PHONE_WIDTH);
  const { estimatedValueCents, openToTradeCount, wantedByCount } = summary;
  return (
    <Row wraps gap={8} justify="space-between">
      <Stat
        label={isNarrow ? 'Est. value' : 'Estimated value'}
        value={formatEstimate(estimatedValueCents)}
      />
      <Stat
        label={isNarrow ? 'To trade' : 'Open to trade'}
        value={formatNumber(openToTradeCount)}
      />
      <Stat
        label={isNarrow ? 'Wanted' : 'Wanted by'}
        value={formatNumber(wantedByCount) + (wantedByCount === MAX_WANTED_BY_COUNT ? '+' : '')}
      />
    </Row>
  );
}

/** The totals and filters above the grid. A search hides the totals, to clear the keyboard. */
export function ClosetHeader({
  view,
  summary,
}: {
  view: ClosetView;
  summary: ClosetSummary;
}): ReactElement {
  const styles = useStyles();
  const filterProps = { summary, filters: view.filters, onChangeFilters: view.setFilters };
  return (
    <Column gap={10} style={styles.header}>
      {view.searchText === null && <ClosetTotals summary={summary} />}
      <ClosetFilterBar {...filterProps} />
      <TaskFilters {...filterProps} />
      <PartialListNotice
        offlineCount={view.offlineCount}
        totalCount={summary.pairCount}
        noun="pair"
      />
    </Column>
  );
}

export function ClosetHeaderSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={10} style={[styles.header, styles.skeleton]}>
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} radius={radii.round} />
    </Column>
  );
}

const useStyles = createThemedStyles(colours => ({
  header: { paddingBottom: 14 },
  skeleton: { paddingHorizontal: GUTTER },
  task: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.accentSurface,
    backgroundColor: colours.accentSurface,
  },
  activeTask: { borderColor: colours.accent },
  taskLabel: { flex: 1 },
}));
