import { useState, type ReactElement } from 'react';
import { ErrorState } from '../../../ui/components/QueryView';
import { Screen } from '../../../ui/components/Screen';
import { formatUsername } from '../../../ui/format/text';
import type { OfferDraft } from '../offers.service';
import { useOfferQuote } from '../useOffers';
import { OfferBuilderSkeleton } from './OfferBuilderSkeleton';
import { OfferEditor } from './OfferEditor';

interface OfferBuilderProps {
  initialDraft: OfferDraft;
  onBack(): void;
  onSent(): void;
  onAddPair(): void;
}

export function OfferBuilder({
  initialDraft,
  onBack,
  ...callbacks
}: OfferBuilderProps): ReactElement {
  const quote = useOfferQuote(initialDraft);
  // An editor that opened offline stays mounted while the quote loads, so that its edits survive.
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  if (!isEditorOpen && (quote.data || quote.isPaused)) {
    setIsEditorOpen(true);
  }
  const draftKind = initialDraft.parentOfferId ? 'Counter' : 'Offer';
  const title = quote.data
    ? `${draftKind} to ${formatUsername(quote.data.toUser.username)}`
    : `New ${draftKind.toLowerCase()}`;
  const fallback = quote.error ? (
    <ErrorState message={quote.error.message} onRetry={quote.refetch} />
  ) : (
    <OfferBuilderSkeleton />
  );

  return (
    <Screen title={title} onBack={onBack}>
      {isEditorOpen ? (
        <OfferEditor initialDraft={initialDraft} initialQuote={quote.data} {...callbacks} />
      ) : (
        fallback
      )}
    </Screen>
  );
}
