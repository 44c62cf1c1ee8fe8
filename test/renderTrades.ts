import { screen } from '@testing-library/react-native';
import { createTestDevice, pressControl, renderApp } from './renderApp';

/** Renders the app on one segment of the Trades tab, and resolves to the device. */
export async function renderTradesSegment(member, segmentLabel) {
  const device = renderApp(createTestDevice({ member }));
  await pressControl(/^Trades/, 'tab');
  await pressControl(new RegExp(`^${segmentLabel}`), 'tab');
  return device;
}

/** Opens the only pending offer of a segment. */
export async function renderOfferDetail(member, segmentLabel) {
  const device = await renderTradesSegment(member, segmentLabel);
  await pressControl(/You give .* and get/);
  await screen.findByText('You pay if accepted');
  return device;
}
