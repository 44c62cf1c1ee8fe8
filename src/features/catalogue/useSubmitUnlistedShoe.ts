import type { Shoe, UnlistedShoe } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useToast } from '../../ui/components/Toast';
import { submitUnlistedShoe } from './catalogue.service';

export function useSubmitUnlistedShoe(): ApiMutation<Shoe, UnlistedShoe> {
  const showToast = useToast();
  return useApiMutation({
    mutationFn: submitUnlistedShoe,
    invalidates: ['catalogue'],
    errorDisplay: 'inline',
    onSuccess(shoe) {
      if (shoe.status === 'approved') {
        showToast(`We already list that SKU as ${shoe.name}.`);
      }
    },
  });
}
