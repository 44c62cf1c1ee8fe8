export const supportKeys = {
  messages: (tradeId: string) => ['support', 'messages', tradeId] as const,
};
