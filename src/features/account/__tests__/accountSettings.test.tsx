import { screen, waitFor } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import {
  API_URL,
  createTestDevice,
  enterText,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

let member, device;

beforeEach(async () => {
  member = await createTrader(API_URL);
  device = renderApp(createTestDevice({ member }));
  await pressControl('Profile', 'tab');
  await pressControl('Account');
});

it('saves a changed address', async () => {
  await pressControl(/^Shipping address/);
  await enterText('State', 'wa');
  await pressControl('Save address');
  await screen.findByText('Address saved');
  expect((await member.api.get('/account')).address.state).toBe('WA');
});

it('asks before discarding an edited address', async () => {
  await pressControl(/^Shipping address/);
  await enterText('City', 'Salem');
  await screen.findByDisplayValue('Salem');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes the cached data at sign-out', async () => {
  await waitFor(() => expect(device.storedValues.get('query-cache')).toContain(member.email));
  await pressControl('Sign out');
  await pressControl('Sign out of this phone');
  await screen.findByLabelText('E-mail address');
  expect(device.storedValues.size).toBe(0);
  expect(device.services.documents.deleteDownloads).toHaveBeenCalled();
});

it('deletes the account after confirmation', async () => {
  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await screen.findByLabelText('E-mail address');
  await expect((await createTrader(API_URL)).api.get(`/members/${member.id}`)).rejects.toThrow(
    '404',
  );
});
