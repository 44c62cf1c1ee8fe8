import type { OwnersFilter } from './market.service';

export const marketKeys = {
  detail: (shoeId: string, sizeUS?: number) => ['market', 'detail', shoeId, { sizeUS }] as const,
  trades: (shoeId: string, sizeUS?: number) => ['market', 'trades', shoeId, { sizeUS }] as const,
  owners: (filter: OwnersFilter) => ['market', 'owners', filter] as const,
};
