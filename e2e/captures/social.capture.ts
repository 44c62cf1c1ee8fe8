import { createTrader, createUniqueName } from '../../test/apiFixtures';
import { createMutualMatch } from '../../test/feedFixtures';
import { addPair } from '../../test/pairFixtures';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { captureRequestStates, createTextCapturer } from '../support/captureStates';
import { expect, getVisibleText, openTab, pressControl, test } from '../support/fixtures';

const captureWithText = createTextCapturer('social');

test('a collector’s profile', async ({ openApp }) => {
  const { viewer, owner } = await createMutualMatch(API_URL, { username: createUniqueName('ana') });
  await addPair(owner, 'FV5029-141', { willingness: 3 });
  const follower = await createTrader(API_URL, { username: createUniqueName('grail_hunters') });
  await follower.api.put(`/follows/${owner.id}`);
  const page = await openApp(viewer, `/app/members/${owner.id}`);
  await captureWithText(page, 'You want this', 'profile');

  await pressControl(page, `Follow @${owner.username}`);
  await pressControl(page, 'Wishlist', 'tab');
  await captureWithText(page, 'You have this pair', 'profile-wishlist');

  await captureRequestStates(page, /\/followers$/, 'social-followers', () =>
    pressControl(page, 'Followers: 2'),
  );
  await captureWithText(page, `@${follower.username}`, 'followers');
  await pressControl(page, 'Following', 'tab');
  await captureWithText(page, 'Not following anyone yet', 'following-empty');
  await pressControl(page, 'Back');

  await pressControl(page, 'Report or block');
  await captureScreen(page, 'social-menu');
  await pressControl(page, /^Report ·/);
  await pressControl(page, 'Send report');
  await captureWithText(page, 'Choose a reason.', 'report-error');
  await pressControl(page, 'Spam', 'radio');
  await captureScreen(page, 'social-report');
  await pressControl(page, 'Send report');
  await expect(getVisibleText(page, 'Report sent')).toBeVisible();

  await pressControl(page, 'Report or block');
  await pressControl(page, /^Block ·/);
  await expect(page.getByRole('button', { name: 'Block collector' })).toBeVisible();
  await captureScreen(page, 'social-block');
  await pressControl(page, 'Block collector');
  await expect(getVisibleText(page, 'You blocked them')).toBeVisible();
  await expect(getVisibleText(page, 'Collector blocked')).toBeHidden();
  await captureScreen(page, 'social-profile-blocked');
});

test('a Trusted profile with the longest username and an empty Closet', async ({ openApp }) => {
  const member = await createTrader(API_URL, {
    username: createUniqueName('WWW_collector'),
    favouriteBrands: ['New Balance', 'Nike', 'Jordan', 'adidas', 'Converse', 'Vans'],
  });
  const viewer = await createTrader(API_URL);
  const profile = await viewer.api.get(`/members/${member.id}`);
  const page = await openApp(viewer);
  await page.route(`${API_URL}/members/${member.id}`, route =>
    route.fulfill({
      json: {
        ...profile,
        trusted: true,
        completedTrades: 1204,
        followerCount: 10_000,
        followingCount: 2000,
      },
    }),
  );
  await page.goto(`/app/members/${member.id}`);
  await captureWithText(page, 'No pairs on show', 'profile-trusted');
  await page.context().setOffline(true);
  await captureScreen(page, 'social-profile-offline');
});

test('my own profile and blocked collectors', async ({ openApp }) => {
  const viewer = await createTrader(API_URL);
  const member = await createTrader(API_URL, { username: createUniqueName('grail_hunters') });
  await addPair(viewer, 'DD1391-100');
  await addPair(viewer, 'M990GL6', { willingness: 2 });
  await viewer.api.put(`/blocks/${member.id}`);
  const page = await openApp(viewer);
  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: /990v6.*Maybe/ })).toBeVisible();
  await captureScreen(page, 'social-own-profile');
  await pressControl(page, 'Wishlist', 'tab');
  await page.getByRole('button', { name: 'Add a shoe' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'social-own-profile-empty');

  await pressControl(page, 'Account');
  await pressControl(page, 'Blocked collectors');
  await expect(page.getByRole('button', { name: /^Unblock/ })).toBeVisible();
  await captureScreen(page, 'social-blocked-list');
  await pressControl(page, /^Unblock/);
  await captureWithText(page, 'No one is blocked', 'blocked-list-empty');
});

test('the profile of a member who blocked me', async ({ openApp }) => {
  const [viewer, member] = [await createTrader(API_URL), await createTrader(API_URL)];
  await member.api.put(`/blocks/${viewer.id}`);
  const page = await openApp(viewer, 'about:blank');
  await captureRequestStates(page, `${API_URL}/members/${member.id}`, 'social-profile', () =>
    page.goto(`/app/members/${member.id}`),
  );
  await captureWithText(page, 'Not available', 'profile-unavailable');
});
