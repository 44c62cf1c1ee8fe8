import { screen } from '@testing-library/react-native';
import { pressControl } from './renderApp';
import { renderTradesSegment } from './renderTrades';

/** Opens the only trade of one of the trader's segments, and resolves to the device. */
export async function renderTradeDetail(trader, segmentLabel = 'Active') {
  const device = await renderTradesSegment(trader, segmentLabel);
  await pressControl(/You give .* and get/);
  await screen.findByRole('button', { name: 'Get help' });
  return device;
}
