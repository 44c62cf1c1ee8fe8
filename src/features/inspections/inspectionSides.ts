import type { Inspection, InspectionPair, InspectionSide } from '../../core/api/generated/types';

export interface SideProps {
  inspection: Inspection;
  side: InspectionSide;
}

/** `fail` alone is not a task: it stays allowed after a pass. */
function hasTask(side: InspectionSide): boolean {
  return side.allowedActions.some(action => action !== 'fail');
}

/** The side to open for a code that identifies none. */
export function findDefaultSide({ sides }: Inspection): InspectionSide | undefined {
  return sides.find(hasTask) ?? sides.find(side => side.dueAt !== null) ?? sides[0];
}

export function canPassPair(side: InspectionSide, pair: InspectionPair): boolean {
  return side.allowedActions.includes('pass') && pair.authResult === 'pending';
}

export function canFailPair(side: InspectionSide, pair: InspectionPair): boolean {
  return side.allowedActions.includes('fail') && pair.authResult !== 'fail';
}
