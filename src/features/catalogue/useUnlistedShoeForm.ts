import type { Shoe, UnlistedShoe } from '../../core/api/generated/types';
import { useForm, type Form } from '../../core/forms/useForm';
import { useApiMutation } from '../../core/queries/useApiMutation';
import { useToast } from '../../ui/components/Toast';
import { resubmitUnlistedShoe, submitUnlistedShoe } from './catalogue.service';
import { createShoeFormValues, shoeFormSchema, type ShoeFormValues } from './shoeForm';

interface UnlistedShoeFormOptions {
  /** The pending shoe to correct. By default the form adds a shoe. */
  shoeId?: string;
  initialValues?: Partial<ShoeFormValues>;
  /** `shoe` is an approved one when the catalogue already had the SKU. */
  onSubmitted(shoe: Shoe): unknown;
}

export function useUnlistedShoeForm({
  shoeId,
  initialValues = {},
  onSubmitted,
}: UnlistedShoeFormOptions): Form<ShoeFormValues> {
  const showToast = useToast();
  const submitShoe = useApiMutation({
    mutationFn: (api, shoe: UnlistedShoe) =>
      shoeId ? resubmitUnlistedShoe(api, shoeId, shoe) : submitUnlistedShoe(api, shoe),
    invalidates: ['catalogue', 'closet', 'wishlist', 'market'],
    successMessage: shoeId && 'Sent for review',
    errorDisplay: 'inline',
    onSuccess(shoe) {
      if (shoe.status === 'approved') {
        showToast(`We already list that SKU as ${shoe.name}.`);
      }
    },
  });
  return useForm({
    initialValues: createShoeFormValues(initialValues),
    schema: shoeFormSchema,
    onSubmit: async shoe => onSubmitted(await submitShoe.mutateAsync(shoe)),
  });
}
