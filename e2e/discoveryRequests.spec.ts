import { createTrader } from '../test/apiFixtures';
import { createMutualMatch } from '../test/feedFixtures';
import { addPair } from '../test/pairFixtures';
import { API_URL } from './support/addresses';
import { expect, getVisibleText, openTab, pressControl, test } from './support/fixtures';

const COLLECTOR_COUNT = 4;

/** A viewer for whom every list has several rows, with uploaded photos among them. */
async function createViewer() {
  const { viewer, owner, theirPair } = await createMutualMatch(API_URL);
  for (let index = 0; index < COLLECTOR_COUNT; index += 1) {
    const collector = await createTrader(API_URL);
    await addPair(collector, theirPair.shoe.sku, { condition: 'used' });
    await addPair(owner, 'CP9654', { sizeUS: 8 + index });
    await viewer.api.put(`/follows/${collector.id}`);
    await collector.api.put(`/follows/${viewer.id}`);
    await collector.api.put(`/follows/${owner.id}`);
  }
  return { viewer, owner, shoe: theirPair.shoe };
}

function waitForText(page, text) {
  return expect(getVisibleText(page, text).first()).toBeVisible();
}

/** Starts on For you and ends on the Search tab. */
async function visitLists(page, { owner }) {
  await waitForText(page, 'You both want this');
  await pressControl(page, 'Following', 'tab');
  await waitForText(page, /^Added to Closet/);
  await pressControl(page, 'Trending', 'tab');
  await waitForText(page, 'Catalogue values');
  await pressControl(page, /^Notifications/);
  await waitForText(page, 'Just now');
  await pressControl(page, 'Back');

  await pressControl(page, 'For you', 'tab');
  await page
    .getByRole('button', { name: new RegExp(`^@${owner.username}`) })
    .first()
    .click();
  await waitForText(page, 'Zebra');
  await pressControl(page, `Followers: ${COLLECTOR_COUNT}`);
  await expect(page.getByRole('button', { name: /^Following @/ })).toHaveCount(COLLECTOR_COUNT);
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');

  await openTab(page, 'Search');
  await waitForText(page, 'Popular shoes');
  await expect(page.getByRole('button', { name: /about\s\$/ }).first()).toBeVisible();
}

async function visitOwners(page, { owner, shoe }) {
  await page.goto(`/app/shoes/${shoe.id}`, { waitUntil: 'commit' });
  await pressControl(page, /^See \d+ owners/);
  await waitForText(page, `@${owner.username}`);
}

function recordRequests(page, resourceType) {
  const urls = [];
  page.on('request', request => {
    if (request.resourceType() === resourceType && request.url().startsWith(API_URL)) {
      urls.push(new URL(request.url()));
    }
  });
  return urls;
}

function waitForPersistedQuery(page, [root, name]) {
  return expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toMatch(new RegExp(`queryKey\\W+${root}\\W+${name}`));
}

test('no list requests anything for a single row', async ({ openApp }) => {
  const fixture = await createViewer();
  const page = await openApp(fixture.viewer, 'about:blank');
  const urls = recordRequests(page, 'xhr');
  await page.goto('/');
  await visitLists(page, fixture);
  await visitOwners(page, fixture);

  const requestedIds = new Set(urls.flatMap(url => url.href.match(/[\da-f-]{36}/g) ?? []));
  requestedIds.delete(fixture.viewer.id);
  expect([...requestedIds]).toEqual([fixture.owner.id, fixture.shoe.id]);
});

test('lists and grids load thumbnails only', async ({ openApp }) => {
  const fixture = await createViewer();
  const page = await openApp(fixture.viewer, 'about:blank');
  const urls = recordRequests(page, 'image');
  await page.goto('/');
  await visitLists(page, fixture);

  expect(new Set(urls.map(url => url.search))).toEqual(new Set(['?size=thumbnail']));
});

test('after a restart, visited screens show while no request is answered', async ({ openApp }) => {
  const fixture = await createViewer();
  const page = await openApp(fixture.viewer);
  await visitLists(page, fixture);
  await waitForPersistedQuery(page, ['catalogue', 'search']);
  await visitOwners(page, fixture);
  await waitForPersistedQuery(page, ['market', 'owners']);

  await page.route(`${API_URL}/**`, () => undefined);
  await page.goto('/', { waitUntil: 'commit' });
  await visitLists(page, fixture);
  await visitOwners(page, fixture);
});
