import { useMemo } from 'react';
import { MAX_PHOTOS_PER_PAIR } from '../../core/api/generated/constants';
import { useForm, type Form } from '../../core/forms/useForm';
import { usePhotoUploads, type PhotoUploads } from '../media/usePhotoUploads';
import { pairFormSchema, type PairDraft, type PairFields, type PairFormValues } from './pairForm';

export interface PairFormState {
  form: Form<PairFormValues>;
  uploads: PhotoUploads;
  /** The current values with the finished uploads. */
  draft: PairDraft;
}

export function usePairForm(
  { photoUrls, ...initialValues }: PairDraft,
  onSubmit: (fields: PairFields) => Promise<unknown>,
): PairFormState {
  const uploads = usePhotoUploads({ maxCount: MAX_PHOTOS_PER_PAIR, initialUrls: photoUrls });
  const form = useForm({
    initialValues,
    schema: pairFormSchema,
    onSubmit: fields => onSubmit({ ...fields, photoUrls: uploads.urls }),
  });
  const draft = useMemo(
    () => ({ ...form.values, photoUrls: uploads.urls }),
    [form.values, uploads.urls],
  );
  return { form, uploads, draft };
}
