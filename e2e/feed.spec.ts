import { createTrader } from '../test/apiFixtures';
import { addPair } from '../test/pairFixtures';
import { API_URL } from './support/addresses';
import { expect, getVisibleText, pressControl, test } from './support/fixtures';

test('check 10: a followed collector’s new pair is in Following after a refresh', async ({
  openApp,
}) => {
  const viewer = await createTrader(API_URL);
  const collector = await createTrader(API_URL);
  const page = await openApp(viewer, `/app/members/${collector.id}`);
  await pressControl(page, `Follow @${collector.username}`);
  await expect(page.getByRole('button', { name: 'Followers: 1' })).toBeVisible();
  await pressControl(page, 'Back');
  await pressControl(page, 'Following', 'tab');
  await expect(getVisibleText(page, 'Nothing new yet')).toBeVisible();

  const pair = await addPair(collector, 'CP9654');
  // A browser has no pull gesture. Pressing the selected segment also refreshes.
  await pressControl(page, 'Following', 'tab');

  await expect(getVisibleText(page, pair.shoe.name)).toBeVisible();
  await expect(getVisibleText(page, `@${collector.username}`)).toBeVisible();
});
