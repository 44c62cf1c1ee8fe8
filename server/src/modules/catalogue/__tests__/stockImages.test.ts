import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { SILHOUETTES } from '../../../db/schema/catalogue.js';
import { findHexColour } from '../colours.rules.js';
import { derivePalette, deriveSilhouette } from '../illustration.rules.js';
import { saveShoe } from '../shoeWriter.service.js';

it.each(SILHOUETTES)('renders %s in its palette on a transparent background', async silhouette => {
  const server = createTestServer();
  const shoe = createShoe(server, { silhouette, palette: Array(9).fill('#FF0000') });
  const { body } = await server.api.get(`${shoe.stockImageUrl}?size=thumbnail`).expect(200);
  const { isOpaque, channels } = await sharp(body).stats();
  const [red, green] = channels;
  expect(isOpaque).toBe(false);
  expect(red.mean).toBeGreaterThan(green.mean * 3);
});

it('serves the full size by default, with immutable cache headers', async () => {
  const server = createTestServer();
  const { body, headers } = await server.api.get(createShoe(server).stockImageUrl);
  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  expect((await sharp(body).metadata()).width).toBe(1000);
});

it('renders once for concurrent requests', async () => {
  const server = createTestServer();
  const writeFile = vi.spyOn(server.context.providers.mediaStorage, 'writeFile');
  const url = `${createShoe(server).stockImageUrl}?size=thumbnail`;
  await Promise.all([1, 2, 3].map(() => server.api.get(url).expect(200)));
  expect(writeFile).toHaveBeenCalledOnce();
});

it('stores nothing for an image that no shoe has', async () => {
  const server = createTestServer();
  const writeFile = vi.spyOn(server.context.providers.mediaStorage, 'writeFile');
  await server.api.get('/stock-images/0123456789abcdef0123.webp').expect(404);
  expect(writeFile).not.toHaveBeenCalled();
});

it('changes the URL with the colourway and keeps serving the previous one', async () => {
  const server = createTestServer();
  const shoe = createShoe(server);
  const updatedShoe = saveShoe(server.context, { ...shoe, colourway: 'Red/Blue' });
  expect(updatedShoe.stockImageUrl).not.toBe(shoe.stockImageUrl);
  await server.api.get(`${shoe.stockImageUrl}?size=thumbnail`).expect(200);
});

it.each([
  ['Jordan', 'Jordan 1 Retro High OG Taxi', 'court-high'],
  ['Jordan', 'Air Jordan 1 Low Mocha', 'court-low'],
  ['Jordan', 'Jordan 11 Retro Concord', 'basketball-mid'],
  ['adidas', 'Yeezy Slide Onyx', 'slide'],
  ['Mizuno', 'Wave Rider 10', 'runner'],
])('derives the silhouette of %s %s as %s', (brand, name, expectedSilhouette) => {
  expect(deriveSilhouette(brand, name)).toBe(expectedSilhouette);
});

it('derives base, overlay and accent from the parts of a colourway', () => {
  expect(derivePalette('Jordan 1', 'Sail/Dark Mocha/University Blue').slice(0, 3)).toEqual(
    ['sail', 'mocha', 'sky'].map(findHexColour),
  );
});
