import type { ReactElement } from 'react';
import type { Shoe } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { useSheet } from '../../../ui/components/Sheet';
import { useUnlistedShoeForm } from '../useUnlistedShoeForm';
import { UnlistedShoeSheet } from './UnlistedShoeSheet';

interface ShoeReviewNoticeProps {
  shoe: Shoe;
  /** Says what is on hold while the shoe is in the review queue. */
  queuedMessage: string;
}

/** The review state of a pending shoe. A declined shoe shows its reason and can be resubmitted. */
export function ShoeReviewNotice({ shoe, queuedMessage }: ShoeReviewNoticeProps): ReactElement {
  const sheet = useSheet();
  const form = useUnlistedShoeForm({
    shoeId: shoe.id,
    initialValues: shoe,
    onSubmitted: sheet.closeSheet,
  });
  const reason = shoe.declineReason && `Our team says: “${shoe.declineReason}”`;
  return (
    <>
      {reason ? (
        <Column gap={8}>
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title="We couldn’t confirm this shoe"
            message={`${reason} Only you can see it. Correct its details, or delete it.`}
          />
          <Button
            label="Correct and resubmit"
            variant="muted"
            requiresNetwork
            onPress={sheet.openSheet}
          />
        </Column>
      ) : (
        <Notice
          tone="accent"
          icon="clock-outline"
          title="We’re reviewing this shoe"
          message={queuedMessage}
        />
      )}
      <UnlistedShoeSheet
        controller={sheet}
        title="Correct this shoe"
        form={form}
        notice={reason ?? queuedMessage}
        submitLabel="Send for review"
      />
    </>
  );
}
