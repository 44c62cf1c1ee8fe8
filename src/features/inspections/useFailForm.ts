import { useEffect, useState } from 'react';
import * as z from 'zod/mini';
import { FAIL_REASONS, MAX_EVIDENCE_PHOTO_COUNT } from '../../core/api/generated/constants';
import { usePhotoUploads, type PhotoUploads } from '../media/usePhotoUploads';
import type { FailDraft } from './useFailDrafts';

const evidenceSchema = z.object({
  reason: z.enum(
    FAIL_REASONS.map(reason => reason.value),
    'Choose why this pair didn’t pass.',
  ),
  note: z.string().check(z.trim(), z.minLength(1, 'Tell the sender what you found.')),
  photoUrls: z.array(z.string()).check(z.minLength(1, 'Add a photo for the sender.')),
});

export interface FailFormOptions {
  draft: FailDraft;
  onChange(draft: FailDraft): void;
  onSubmit(draft: FailDraft): void;
}

interface FailFormState {
  uploads: PhotoUploads;
  /** Why the draft cannot be submitted. Missing evidence is reported after the first attempt. */
  blockingMessage: string | undefined;
  getFieldError(name: keyof FailDraft): string | undefined;
  /** The first field that is missing, in the order of the form. */
  firstInvalidField: PropertyKey | undefined;
  submitForm(): void;
}

/** Validates `draft`, and adds each finished upload to it. */
export function useFailForm({ draft, onChange, onSubmit }: FailFormOptions): FailFormState {
  const uploads = usePhotoUploads({
    maxCount: MAX_EVIDENCE_PHOTO_COUNT,
    initialUrls: draft.photoUrls,
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const issues = evidenceSchema.safeParse(draft).error?.issues ?? [];
  const visibleIssues = hasSubmitted ? issues : [];

  useEffect(() => {
    if (uploads.urls.join() !== draft.photoUrls.join()) {
      onChange({ ...draft, photoUrls: uploads.urls });
    }
  }, [uploads.urls, draft, onChange]);

  return {
    uploads,
    blockingMessage:
      uploads.unfinishedMessage ??
      (visibleIssues.length > 0 ? 'A fail needs a reason, a note and a photo.' : undefined),
    getFieldError: name => visibleIssues.find(issue => issue.path[0] === name)?.message,
    firstInvalidField: issues[0]?.path[0],
    submitForm() {
      setHasSubmitted(true);
      if (issues.length === 0 && uploads.unfinishedMessage === undefined) {
        onSubmit(draft);
      }
    },
  };
}
