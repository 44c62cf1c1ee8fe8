import { WILLINGNESS } from '../../core/api/generated/constants';
import type { ClosetItem, Willingness } from '../../core/api/generated/types';
import type { IconName } from '../../ui/components/Icon';
import type { ColourName } from '../../ui/tokens';
import { WILLINGNESS_LABELS } from './closet.messages';

/** An icon marks a state that keeps the pair out of offers. A dot marks a willingness. */
export type PairStatus = { label: string } & ({ icon: IconName } | { dotColour: ColourName });

const WILLINGNESS_COLOURS: Record<Willingness, ColourName> = {
  [WILLINGNESS.open]: 'open',
  [WILLINGNESS.maybe]: 'maybe',
  [WILLINGNESS.untouchable]: 'onTile',
};

export function getPairStatus(item: ClosetItem): PairStatus {
  if (item.locked) {
    return item.inspectionHold
      ? { label: 'Coming back', icon: 'truck-outline' }
      : { label: 'In a trade', icon: 'lock' };
  }
  if (item.inspectionHold === 'flagged') {
    return { label: 'Not verified', icon: 'flag' };
  }
  if (item.inspectionHold === 'needs_correction') {
    return { label: 'Came back', icon: 'keyboard-return' };
  }
  if (item.shoe.declineReason) {
    return { label: 'Declined', icon: 'alert-circle-outline' };
  }
  if (item.needsPhotos) {
    return { label: 'Needs photos', icon: 'camera' };
  }
  if (item.awaitsApproval) {
    return { label: 'In review', icon: 'clock-outline' };
  }
  if (!item.isOfferable) {
    return { label: 'Unavailable', icon: 'pause' };
  }
  return {
    label: WILLINGNESS_LABELS[item.willingness],
    dotColour: WILLINGNESS_COLOURS[item.willingness],
  };
}
