import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { SupportMessage } from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { supportKeys } from './support.keys';
import { fetchSupportMessagePage, sendSupportMessage, type UnsentMessage } from './support.service';

type MessagePages = InfiniteData<Page<SupportMessage>>;

/** Newest first. */
export function useSupportMessages(tradeId: string): PagedQuery<SupportMessage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: supportKeys.messages(tradeId),
    fetchPage: cursor => fetchSupportMessagePage(api, tradeId, cursor),
  });
}

function prependMessage(data: MessagePages, message: SupportMessage): MessagePages {
  if (data.pages.some(page => page.items.some(({ id }) => id === message.id))) {
    return data;
  }
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  return { ...data, pages };
}

export function useSendSupportMessage(tradeId: string): ApiMutation<SupportMessage, UnsentMessage> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (api, message: UnsentMessage) =>
      sendSupportMessage(api.withIdempotencyKey(message.clientId), tradeId, message),
    invalidates: ['support'],
    errorDisplay: 'inline',
    onSuccess: message =>
      queryClient.setQueryData<MessagePages>(
        supportKeys.messages(tradeId),
        data => data && prependMessage(data, message),
      ),
  });
}
