import { screen, waitFor } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { API_URL, createTestDevice, pressControl, renderApp } from '../../../../test/renderApp';

let member, follower, pushListener;

beforeEach(async () => {
  [member, follower] = await Promise.all([createTrader(API_URL), createTrader(API_URL)]);
  await follower.api.put(`/follows/${member.id}`);
  const pushService = {
    register: async () => 'token',
    onMessage(listener) {
      pushListener = listener;
      return () => undefined;
    },
  };
  renderApp(createTestDevice({ member, createPushService: () => pushService }));
  await pressControl('Notifications, 1 unread');
});

it('opens an entry’s subject', async () => {
  await pressControl(/^Unread/);
  expect(await screen.findByRole('button', { name: 'Make offer' })).toBeOnTheScreen();
});

it('marks the inbox as read', async () => {
  await pressControl('Mark all read');
  await waitFor(async () =>
    expect(await member.api.get('/notifications/unread-count')).toEqual({ unreadCount: 0 }),
  );
});

it('shows a banner for a pushed message', async () => {
  const [notification] = (await member.api.get('/notifications')).items;
  pushListener({ notificationId: notification.id });
  expect(
    await screen.findByLabelText(`Open notification: ${notification.title}`),
  ).toBeOnTheScreen();
});

it('saves a setting on the server', async () => {
  await pressControl('Notification settings');
  await pressControl(/^Followers/, 'switch');
  await waitFor(async () =>
    expect((await member.api.get('/account/notification-settings')).followers).toBe(false),
  );
});
