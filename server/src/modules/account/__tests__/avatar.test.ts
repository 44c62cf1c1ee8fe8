import { beforeEach, expect, it } from 'vitest';
import { uploadPhoto } from '../../../../test/media.js';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';

let server, trader, avatarUrl;

beforeEach(async () => {
  server = createTestServer();
  trader = createTrader(server);
  avatarUrl = await uploadPhoto(trader);
});

it('shows the avatar on the member’s profile', async () => {
  await trader.api.put('/account/avatar').send({ avatarUrl }).expect(200);
  expect((await createTrader(server).api.get(`/members/${trader.id}`)).body.avatarUrl).toBe(
    avatarUrl,
  );
});

it('stops serving a removed avatar', async () => {
  await trader.api.put('/account/avatar').send({ avatarUrl });
  await server.api.get(avatarUrl).expect(200);
  await trader.api.put('/account/avatar').send({ avatarUrl: null });
  await server.api.get(avatarUrl).expect(404);
});

it('refuses another member’s upload', async () => {
  await createTrader(server).api.put('/account/avatar').send({ avatarUrl }).expect(422);
});
