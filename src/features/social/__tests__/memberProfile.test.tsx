import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMutualMatch } from '../../../../test/feedFixtures';
import { API_URL, createTestDevice, pressControl, renderApp } from '../../../../test/renderApp';

let viewer, owner, device;

beforeEach(async () => {
  ({ viewer, owner } = await createMutualMatch(API_URL));
  Linking.getInitialURL.mockResolvedValueOnce(`crosslace://app/members/${owner.id}`);
  device = renderApp(createTestDevice({ member: viewer }));
  await screen.findByRole('button', { name: 'Make offer' });
});

it('marks their pair that I want', async () => {
  expect(await screen.findByText('You want this')).toBeOnTheScreen();
});

it('marks my shoe that they want', async () => {
  await screen.findByText('You want this');
  await pressControl('Wishlist', 'tab');
  expect(await screen.findByText('You have this pair')).toBeOnTheScreen();
});

it('adds me to the follower list when I follow', async () => {
  await pressControl(`Follow @${owner.username}`);
  await waitFor(async () =>
    expect((await viewer.api.get(`/members/${owner.id}`)).isFollowing).toBe(true),
  );
  await pressControl('Followers: 1');
  expect(await screen.findByText(`@${viewer.username}`)).toBeOnTheScreen();
});

it('unfollows on a second press', async () => {
  const fetchIsFollowing = async () => (await viewer.api.get(`/members/${owner.id}`)).isFollowing;
  await pressControl(`Follow @${owner.username}`);
  await waitFor(async () => expect(await fetchIsFollowing()).toBe(true));

  await pressControl(`Following @${owner.username}`);
  await waitFor(async () => expect(await fetchIsFollowing()).toBe(false));
});

it('reverts a follow that the server refuses', async () => {
  await owner.api.put(`/blocks/${viewer.id}`);
  await pressControl(`Follow @${owner.username}`);
  await screen.findByText('You can’t follow this collector.');
  expect(await screen.findByRole('button', { name: 'Followers: 0' })).toBeOnTheScreen();
});

it('disables Follow offline', async () => {
  device.setOnline(false);
  expect(screen.getByRole('button', { name: `Follow @${owner.username}` })).toBeDisabled();
});

it('replaces Make offer with Unblock after a block', async () => {
  await pressControl('Report or block');
  await pressControl(/^Block ·/);
  await pressControl('Block collector');
  await screen.findByRole('button', { name: `Unblock @${owner.username}` });
  expect(screen.queryByRole('button', { name: 'Make offer' })).toBeNull();
});

it('sends a report only with a reason', async () => {
  await pressControl('Report or block');
  await pressControl(/^Report ·/);
  await pressControl('Send report');
  await screen.findByText('Choose a reason.');
  await pressControl('Spam', 'radio');
  await pressControl('Send report');
  expect(await screen.findByText('Report sent to our support team')).toBeOnTheScreen();
});

it('opens the offer builder from Make offer', async () => {
  await pressControl('Make offer');
  expect(await screen.findByText(`Offer to @${owner.username}`)).toBeOnTheScreen();
});
