import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { PhotoPickResult } from '../../core/device/services';
import { useServices } from '../../core/device/ServicesContext';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useToast } from '../../ui/components/Toast';
import { uploadPhoto } from '../media/media.service';
import { accountKeys } from './account.keys';
import { replaceAvatar } from './account.service';

/** Picks a library photo and saves it as the avatar. The result is the picker's outcome. */
export function useChooseAvatar(): ApiMutation<PhotoPickResult['outcome']> {
  const api = useApi();
  const { photos } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useApiMutation({
    // No idempotency key: each attempt picks and uploads a new photo.
    async mutationFn() {
      const result = await photos.pickPhotos('library', 1);
      if (result.outcome === 'picked' && result.photos[0]) {
        const avatarUrl = await uploadPhoto(api, result.photos[0]);
        queryClient.setQueryData(accountKeys.user, await replaceAvatar(api, avatarUrl));
      }
      return result.outcome;
    },
    invalidates: ['members'],
    onSuccess: outcome => outcome === 'picked' && showToast('Photo saved'),
  });
}

export function useRemoveAvatar(): ApiMutation<unknown> {
  return useApiMutation({
    mutationFn: api => replaceAvatar(api, null),
    invalidates: ['account', 'members'],
    successMessage: 'Photo removed',
  });
}
