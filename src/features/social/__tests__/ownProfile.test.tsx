import { screen } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { API_URL, createTestDevice, pressControl, renderApp } from '../../../../test/renderApp';

let member;

beforeEach(async () => {
  member = await createTrader(API_URL);
  renderApp(createTestDevice({ member }));
  await pressControl('Profile', 'tab');
  await screen.findByText('Your Closet has no public pairs yet.');
});

it('leads from an empty Closet to Add to Closet', async () => {
  await pressControl('Add a pair');
  expect(await screen.findByRole('heading', { name: 'Add to Closet' })).toBeOnTheScreen();
});

it('shows a new follower when the tab is opened again', async () => {
  await pressControl('Feed', 'tab');
  await (await createTrader(API_URL)).api.put(`/follows/${member.id}`);
  await pressControl('Profile', 'tab');
  expect(await screen.findByRole('button', { name: 'Followers: 1' })).toBeOnTheScreen();
});
