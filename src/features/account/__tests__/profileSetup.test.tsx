import { screen } from '@testing-library/react-native';
import { createTrader, createUniqueName, signInMember } from '../../../../test/apiFixtures';
import {
  API_URL,
  createTestDevice,
  enterText,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function renderProfileSetup() {
  renderApp(
    createTestDevice({ member: await signInMember(API_URL, `${createUniqueName()}@example.com`) }),
  );
}

it('reports a taken username while it is typed', async () => {
  const { username } = await createTrader(API_URL);
  await renderProfileSetup();
  await enterText('Username', username.toUpperCase());
  expect(await screen.findByText('That username is taken. Try another.')).toBeOnTheScreen();
});

it('requires a size', async () => {
  await renderProfileSetup();
  await enterText('Username', createUniqueName());
  await pressControl('Continue');
  expect(await screen.findByText('Choose your shoe size.')).toBeOnTheScreen();
});

it('leads to Add to Closet', async () => {
  await renderProfileSetup();
  await enterText('Username', createUniqueName());
  await pressControl(/^Shoe size/);
  await pressControl('US 10.5', 'radio');
  await pressControl('Continue');
  expect(await screen.findByRole('heading', { name: 'Add to Closet' })).toBeOnTheScreen();
});
