import { beforeEach, describe, expect, it } from 'vitest';
import { ADDRESS, createTrader } from '../../../../test/members.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';

const PROFILE = { username: 'KicksByJo', sizeUS: 10.5, favouriteBrands: ['Nike'] };
let server, newMember;

beforeEach(() => {
  server = createTestServer();
  newMember = createTrader(server, { username: null, sizeUS: null });
});

describe('profile', () => {
  it('saves the username, size and brands', async () => {
    await newMember.api.patch('/account').send(PROFILE).expect(200);
    expect((await newMember.api.get('/account')).body).toMatchObject(PROFILE);
  });

  it('stores each brand once, in the catalogue’s spelling', async () => {
    createShoe(server, { brand: 'Nike' });
    const { body } = await newMember.api
      .patch('/account')
      .send({ ...PROFILE, favouriteBrands: [' nike', 'NIKE'] });
    expect(body.favouriteBrands).toEqual(['Nike']);
  });

  it('keeps the fields that an edit omits', async () => {
    const trader = createTrader(server, PROFILE);
    const { body } = await trader.api.patch('/account').send({ sizeUS: 11 });
    expect(body).toMatchObject({ ...PROFILE, sizeUS: 11 });
  });

  it('refuses a username that differs from another only by case', async () => {
    createTrader(server, { username: 'kicksbyjo' });
    await newMember.api.patch('/account').send(PROFILE).expect(409);
  });

  it.each([
    ['username', 'jo'],
    ['username', 'a'.repeat(21)],
    ['username', 'two words'],
    ['sizeUS', 2.5],
    ['sizeUS', 10.25],
    ['sizeUS', 18.5],
    ['sizeUS', undefined],
  ])('refuses %s = %s and names the field', async (field, value) => {
    const { body } = await newMember.api
      .patch('/account')
      .send({ ...PROFILE, [field]: value })
      .expect(422);
    expect(body.field).toBe(field);
  });
});

describe('username availability', () => {
  it('reports another member’s username as taken', async () => {
    createTrader(server, PROFILE);
    await newMember.api
      .get('/account/username-availability?username=KICKSBYJO')
      .expect({ isAvailable: false });
  });

  it('reports my own username as available', async () => {
    const trader = createTrader(server, PROFILE);
    await trader.api
      .get('/account/username-availability?username=kicksbyjo')
      .expect({ isAvailable: true });
  });
});

describe('address', () => {
  it('replaces the previous address whole', async () => {
    await newMember.api.put('/account/address').send({ ...ADDRESS, line2: 'Apt 4' });
    const { body } = await newMember.api
      .put('/account/address')
      .send({ ...ADDRESS, line2: undefined });
    expect(body.address).toEqual(ADDRESS);
  });

  it.each([
    ['state', 'ZZ'],
    ['postalCode', '9720'],
    ['name', 'Jo\nRivera'],
  ])('refuses %s = %j', async (field, value) => {
    const { body } = await newMember.api
      .put('/account/address')
      .send({ ...ADDRESS, [field]: value })
      .expect(422);
    expect(body.field).toBe(field);
  });
});
