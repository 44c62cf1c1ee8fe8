import { fireEvent, screen } from '@testing-library/react-native';
import { createPickedPhoto } from './pairFixtures';
import { createTestDevice, enterText, pressControl, renderApp } from './renderApp';

export function createConsoleDevice(authenticator, serviceOverrides) {
  const device = createTestDevice({ member: authenticator, ...serviceOverrides });
  device.services.photos.pickPhotos.mockResolvedValue({
    outcome: 'picked',
    photos: [createPickedPhoto()],
  });
  device.services.documents.openPdf.mockResolvedValue();
  return device;
}

export async function submitCode(code) {
  await enterText('Trade code or tracking number', code);
  await pressControl('Find parcel');
}

/** Scans the QR code on `trader`'s inbound label, and resolves to the device. */
export async function renderInspection(
  trade,
  trader,
  device = createConsoleDevice(trade.authenticator),
) {
  const { sides } = await trade.authenticator.api.get(`/inspections/${trade.id}`);
  const sideIndex = sides.findIndex(side => side.userId === trader.id);
  renderApp(device);
  await pressControl('Scan a parcel');
  fireEvent(await screen.findByLabelText('Simulated scan'), 'submitEditing', {
    nativeEvent: { text: `CROSSLACE:${trade.code.replace('-', '')}:${sideIndex}` },
  });
  await screen.findByRole('heading', { name: trade.code });
  return device;
}

export function findSideTab(trader, statusLabel) {
  return screen.findByRole('tab', { name: new RegExp(`@${trader.username}.*${statusLabel}`) });
}
