import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { openCloset, PANDA_SKU } from '../../../../test/closetApp';
import { requestPair } from '../../../../test/closetFixtures';
import { addPair } from '../../../../test/pairFixtures';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';
import * as pairStatus from '../pairStatus';

const TILE_LABEL = / · US [\d.]+ · Deadstock · /;
const PANDA_TILE_LABEL = /Panda · US 10.5 · Deadstock/;

let member;

beforeEach(async () => {
  member = await createTrader(API_URL);
});

afterEach(() => jest.restoreAllMocks());

const getTiles = () => screen.getAllByLabelText(TILE_LABEL);
/** In display order, which recycled cells do not keep in the element tree. */
const getGridItems = () => screen.UNSAFE_getAllByType(FlashList).at(-1).props.data;
const waitForTileCount = count => waitFor(() => expect(getTiles().length).toBe(count));

describe('a Closet of three pairs', () => {
  let panda;
  let device;

  beforeEach(async () => {
    panda = await addPair(member, PANDA_SKU);
    await addPair(member, '555088-105');
    await addPair(member, 'B75806');
    device = await openCloset(member);
    await screen.findByText('Closet · 3');
    await waitForTileCount(3);
  });

  async function selectAllPairs() {
    fireEvent(getTiles()[0], 'longPress');
    await pressControl('Select all shown');
  }

  it('loads thumbnails', () => {
    expect(getTiles()[0].findByType(Image).props.source.uri).toMatch(/\?size=thumbnail$/);
  });

  it('narrows to a search', async () => {
    await pressControl('Open search');
    await enterText('Search your Closet', 'panda');
    await waitForTileCount(1);
    expect(getTiles()[0]).toHaveAccessibleName(PANDA_TILE_LABEL);
  });

  it('narrows to a search offline', async () => {
    device.setOnline(false);
    await pressControl('Open search');
    await enterText('Search your Closet', 'panda');
    await waitForTileCount(1);
    expect(getTiles()[0]).toHaveAccessibleName(PANDA_TILE_LABEL);
  });

  it('sorts by value', async () => {
    await pressControl('Newest');
    await pressControl('Highest value', 'radio');
    await waitFor(() => expect(getGridItems()[0].shoe.name).toMatch(/Dark Mocha/));
  });

  it('changes the willingness of a selection', async () => {
    await selectAllPairs();
    await pressControl('Set willingness');
    await pressControl('Untouchable', 'radio');
    await pressControl('Update 3 pairs');
    await screen.findByText('3 pairs updated');
    expect(screen.getAllByLabelText(/Deadstock · Untouchable/)).toHaveLength(3);
  });

  it('reports the pair that a bulk delete skipped', async () => {
    await requestPair(await createTrader(API_URL), panda);
    await selectAllPairs();
    await pressControl('Delete');
    await pressControl('Delete 3 pairs');
    await screen.findByText('We skipped 1 pair');
    expect((await member.api.get('/closet')).items).toMatchObject([{ id: panda.id }]);
  });

  it('re-renders only the cell of an edited pair', async () => {
    await pressControl(PANDA_TILE_LABEL);
    await screen.findByRole('radio', { name: 'Maybe', disabled: false });
    // Each render of a tile calls getPairStatus once.
    const statusSpy = jest.spyOn(pairStatus, 'getPairStatus');
    await pressControl('Untouchable', 'radio');
    await screen.findByText('Pair saved');
    await pressControl('Back');
    await screen.findByLabelText('Open to trade: 2');
    expect(statusSpy.mock.calls.map(([item]) => item.id)).toEqual([panda.id]);
  });

  it('shows the Closet and a pair after a cold start offline', async () => {
    await waitFor(() => {
      expect(device.storedValues.get('query-cache')).toContain(panda.id);
      expect(device.storedValues.get('query-cache')).toContain('openToTradeCount');
    });
    screen.unmount();
    device.setOnline(false);
    await openCloset(member, device);
    await waitForTileCount(3);
    expect(screen.getByText('Offline. Showing what’s saved on this phone.')).toBeOnTheScreen();

    await pressControl(PANDA_TILE_LABEL);
    expect(await screen.findByRole('button', { name: 'Edit pair' })).toBeDisabled();
  });
});

it('mounts a bounded number of cells while it scrolls through 2,000 pairs', async () => {
  const pairCount = 2000;
  const rowHeight = 100;
  const rows = Array.from({ length: pairCount }, (_, index) => [
    index === 0 ? PANDA_SKU : 'B75806',
    '10.5',
    'deadstock',
    '3',
  ]);
  await member.api.post('/imports', {
    rows: [['sku', 'size', 'condition', 'willingness'], ...rows],
  });
  await openCloset(member);
  await screen.findAllByLabelText(TILE_LABEL);
  const getLoadedCount = () => getGridItems().length;

  function scrollToEnd() {
    const height = (getLoadedCount() / 2) * rowHeight;
    fireEvent.scroll(getTiles()[0], {
      nativeEvent: {
        contentOffset: { x: 0, y: height - 844 },
        contentSize: { width: 390, height },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
  }

  while (getLoadedCount() < pairCount) {
    const previousCount = getLoadedCount();
    scrollToEnd();
    await waitFor(() => expect(getLoadedCount()).toBeGreaterThan(previousCount));
    expect(getTiles().length).toBeLessThan(60);
  }
  scrollToEnd();
  expect(await screen.findByLabelText(PANDA_TILE_LABEL)).toBeOnTheScreen();
});
