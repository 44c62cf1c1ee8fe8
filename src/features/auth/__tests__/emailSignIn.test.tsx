import { screen } from '@testing-library/react-native';
import { createTrader, createUniqueName, readSignInCode } from '../../../../test/apiFixtures';
import {
  API_URL,
  createTestDevice,
  enterText,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function requestCode(email) {
  await enterText('E-mail address', email);
  await pressControl('Email me a code');
  await screen.findByText('Check your inbox');
  return readSignInCode(API_URL, email);
}

it('leads a new member to profile setup', async () => {
  renderApp();
  await enterText('Sign-in code', await requestCode(`${createUniqueName()}@example.com`));
  expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
});

it('leads a returning member to the Feed', async () => {
  const { email } = await createTrader(API_URL);
  renderApp();
  await enterText('Sign-in code', await requestCode(email));
  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
});

it('shows the server’s message for a wrong code', async () => {
  renderApp();
  const code = await requestCode(`${createUniqueName()}@example.com`);
  await enterText('Sign-in code', code === '000000' ? '000001' : '000000');
  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

it('disables another resend right after a new code is sent', async () => {
  renderApp();
  await requestCode(`${createUniqueName()}@example.com`);
  await pressControl('Send a new code');
  expect(await screen.findByRole('button', { name: /^Send another in \d+ s/ })).toBeDisabled();
});

it('offers a retry and stores nothing when the server is unreachable', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
  const { services } = renderApp();
  await enterText('E-mail address', 'jo@example.com');
  await pressControl('Email me a code');
  await screen.findByRole('button', { name: 'Try again' });
  fetchSpy.mockRestore();
  expect(await services.sessionStorage.readSession()).toBeNull();
});

it('returns to Welcome and clears the device when the session is revoked', async () => {
  const member = await createTrader(API_URL);
  const { services, storedValues } = renderApp(createTestDevice({ member }));
  await screen.findByRole('tab', { name: 'Feed' });
  await member.api.delete('/auth/sessions');
  await screen.findByLabelText('E-mail address');
  expect([await services.sessionStorage.readSession(), storedValues.size]).toEqual([null, 0]);
});
