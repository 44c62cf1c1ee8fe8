export const tradeKeys = {
  detail: (tradeId: string) => ['trades', 'detail', tradeId] as const,
};
