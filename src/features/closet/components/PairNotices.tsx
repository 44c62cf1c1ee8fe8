import type { ReactElement } from 'react';
import type { ClosetItem, Shoe } from '../../../core/api/generated/types';
import { Notice } from '../../../ui/components/Notice';
import { ShoeReviewNotice } from '../../catalogue/components/ShoeReviewNotice';

export function ApprovalNotice({ shoe }: { shoe: Shoe }): ReactElement {
  return (
    <ShoeReviewNotice
      shoe={shoe}
      queuedMessage="Only you can see the pair until our team adds the shoe to the catalogue. Then you can trade it."
    />
  );
}

/** Tells the owner why a pair cannot be traded now. A failed inspection has `ReturnCard`. */
export function PairNotices({ pair }: { pair: ClosetItem }): ReactElement {
  return (
    <>
      {pair.locked && !pair.inspectionHold && (
        <Notice
          icon="lock"
          title="In a trade"
          message="You can’t edit, delete or offer this pair while the trade holds it."
        />
      )}
      {pair.needsPhotos && (
        <Notice
          tone="accent"
          icon="camera-outline"
          title="Needs photos"
          message="Only you can see this used pair. Add a photo to show it and trade it."
        />
      )}
      {pair.awaitsApproval && <ApprovalNotice shoe={pair.shoe} />}
    </>
  );
}
