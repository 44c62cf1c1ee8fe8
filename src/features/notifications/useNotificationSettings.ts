import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { NotificationSettings } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { notificationKeys } from './notifications.keys';
import { fetchNotificationSettings, updateNotificationSettings } from './notifications.service';

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const api = useApi();
  return useQuery({
    queryKey: notificationKeys.settings,
    queryFn: () => fetchNotificationSettings(api),
  });
}

export function useUpdateNotificationSettings(): ApiMutation<
  NotificationSettings,
  Partial<NotificationSettings>
> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateNotificationSettings,
    onSuccess: settings => queryClient.setQueryData(notificationKeys.settings, settings),
  });
}
