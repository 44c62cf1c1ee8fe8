import { screen } from '@testing-library/react-native';
import { createTestDevice, enterText, pressControl, renderApp } from './renderApp';

export const PANDA_SKU = 'DD1391-100';

/** Renders the app as `member` and opens the Closet tab. Resolves to the device. */
export async function openCloset(member, device = createTestDevice({ member })) {
  renderApp(device);
  await pressControl('Closet', 'tab');
  return device;
}

/** From the Closet tab, opens Add to Closet with the Panda as the only result. */
export async function searchForPanda() {
  await pressControl('Add to your Closet');
  await enterText('Search shoes', PANDA_SKU);
  await screen.findByRole('button', { name: /^Quick add/ });
}
