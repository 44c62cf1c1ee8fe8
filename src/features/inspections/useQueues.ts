import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { QueueCounts, QueueEntry, QueueName } from '../../core/api/generated/types';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { fetchShoeSubmissions } from '../catalogue/catalogue.service';
import { inspectionKeys } from './inspections.keys';
import { fetchQueue, fetchQueueCounts } from './inspections.service';
import { usePollingOptions } from './usePollingOptions';

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  const api = useApi();
  return useQuery({
    ...usePollingOptions(),
    queryKey: inspectionKeys.queueCounts,
    queryFn: () => fetchQueueCounts(api),
  });
}

export function useQueue(queue: QueueName): PagedQuery<QueueEntry> {
  const api = useApi();
  return usePagedQuery({
    ...usePollingOptions(),
    queryKey: inspectionKeys.queue(queue),
    fetchPage: cursor => fetchQueue(api, queue, cursor),
  });
}

/** The number of unlisted shoes that await review. It is zero until it loads. */
export function useSubmissionCount(): number {
  const api = useApi();
  const { data = 0 } = useQuery({
    ...usePollingOptions(),
    queryKey: inspectionKeys.submissionCount,
    queryFn: async () => (await fetchShoeSubmissions(api, undefined)).totalCount,
  });
  return data;
}
