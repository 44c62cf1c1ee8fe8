import type { Shoe, UnlistedShoe } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useToast } from '../../ui/components/Toast';
import { resubmitUnlistedShoe, submitUnlistedShoe } from './catalogue.service';

/** With `shoeId`, corrects that pending shoe. */
export function useSubmitUnlistedShoe(shoeId?: string): ApiMutation<Shoe, UnlistedShoe> {
  const showToast = useToast();
  return useApiMutation({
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
}
