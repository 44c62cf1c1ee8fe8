import { describe, expect, it } from 'vitest';
import { createAuthenticator, createTrader } from '../../../../test/members.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { findShoeBySku } from '../catalogue.service.js';
import { MAX_PENDING_SHOES_PER_MEMBER } from '../unlistedShoes.service.js';

const UNLISTED_SHOE = {
  brand: 'Mizuno',
  name: 'Wave Rider 10',
  colourway: 'White/Navy',
  sku: 'D1GA-2104',
};
const APPROVAL = { estimatedValueCents: 14_000 };

async function setUpSubmission() {
  const server = createTestServer();
  const owner = createTrader(server);
  const staff = createAuthenticator(server);
  const { body: shoe } = await owner.api.post('/shoes').send(UNLISTED_SHOE).expect(201);
  const { body: pair } = await owner.api.post('/closet').send({
    shoeId: shoe.id,
    sizeUS: 10.5,
    condition: 'deadstock',
    hasBox: true,
    willingness: 1,
    photoUrls: [],
  });
  const reviewShoe = (action, body) => staff.api.post(`/shoes/${shoe.id}/${action}`).send(body);
  return { server, owner, staff, otherMember: createTrader(server), shoe, pair, reviewShoe };
}

async function listItems(member, path) {
  return (await member.api.get(path).expect(200)).body.items;
}

function resubmitShoe(member, shoe) {
  return member.api.post(`/shoes/${shoe.id}/resubmit`).send({ ...UNLISTED_SHOE, sku: 'D1GA-9999' });
}

describe('an unlisted shoe', () => {
  it('is in its submitter’s Closet and search at once', async () => {
    const { owner, shoe } = await setUpSubmission();
    expect(await listItems(owner, '/closet')).toMatchObject([{ shoe: { status: 'pending' } }]);
    expect(await listItems(owner, '/shoes?query=wave')).toEqual([shoe]);
  });

  it('is hidden from other members', async () => {
    const { server, owner, otherMember, shoe } = await setUpSubmission();
    for (const path of ['/shoes', '/shoes?query=wave', '/brands', `/members/${owner.id}/closet`]) {
      expect(await listItems(otherMember, path)).toEqual([]);
    }
    await otherMember.api.get(`/shoes/${shoe.id}`).expect(404);
    expect(findShoeBySku(server.context, otherMember.id, shoe.sku)).toBeUndefined();
  });

  it('resolves to the approved shoe that has its SKU', async () => {
    const server = createTestServer();
    const { id, name } = createShoe(server, { sku: 'D1GA2104' });
    const { body } = await createTrader(server).api.post('/shoes').send(UNLISTED_SHOE);
    expect(body).toMatchObject({ id, name, status: 'approved' });
  });

  it('needs a SKU', async () => {
    const member = createTrader(createTestServer());
    const { body } = await member.api
      .post('/shoes')
      .send({ ...UNLISTED_SHOE, sku: 'N/A' })
      .expect(422);
    expect(body.field).toBe('sku');
  });

  it('is refused over the member’s limit', async () => {
    const server = createTestServer();
    const member = createTrader(server);
    for (let index = 0; index < MAX_PENDING_SHOES_PER_MEMBER; index += 1) {
      createShoe(server, { status: 'pending', submittedById: member.id });
    }
    const { body } = await member.api.post('/shoes').send(UNLISTED_SHOE).expect(409);
    expect(body.code).toBe('too_many_pending_shoes');
  });

  it('counts in the queue’s total when it is beyond the page', async () => {
    const { otherMember, staff, shoe } = await setUpSubmission();
    const { brand, name, colourway } = shoe;
    await otherMember.api.post('/shoes').send({ brand, name, colourway, sku: 'D1GA-7777' });
    const { body } = await staff.api.get('/shoe-submissions?limit=1').expect(200);
    expect(body).toMatchObject({ items: [{ shoe }], totalCount: 2 });
  });

  it('is queued with its submitter, sizes and merge candidates', async () => {
    const { server, owner, staff, shoe } = await setUpSubmission();
    const { id } = createShoe(server, { sku: 'D1GA-2140' });
    expect(await listItems(staff, '/shoe-submissions')).toMatchObject([
      { shoe, submittedBy: { id: owner.id }, sizes: [10.5], similarShoes: [{ id }] },
    ]);
  });
});

describe('approval', () => {
  it('makes the pair requestable with the corrections and value', async () => {
    const { owner, otherMember, reviewShoe } = await setUpSubmission();
    await reviewShoe('approve', { ...APPROVAL, name: 'Mizuno Wave Rider 10' }).expect(200);
    expect(await listItems(otherMember, `/members/${owner.id}/closet`)).toMatchObject([
      { isRequestable: true, shoe: { ...APPROVAL, name: 'Mizuno Wave Rider 10' } },
    ]);
  });

  it('notifies the member', async () => {
    const { owner, pair, reviewShoe } = await setUpSubmission();
    await reviewShoe('approve', APPROVAL);
    expect(await listItems(owner, '/notifications')).toMatchObject([
      { title: 'Your shoe is in the catalogue', subject: { type: 'pair', id: pair.id } },
    ]);
  });

  it('drops a SKU that the authenticator corrected', async () => {
    const { server, shoe, reviewShoe } = await setUpSubmission();
    await reviewShoe('approve', { ...APPROVAL, sku: 'D1GA-9999' });
    expect(findShoeBySku(server.context, null, 'D1GA-9999').id).toBe(shoe.id);
    expect(findShoeBySku(server.context, null, shoe.sku)).toBeUndefined();
  });

  it('is refused when an approved shoe has the SKU', async () => {
    const { server, shoe, reviewShoe } = await setUpSubmission();
    createShoe(server, { sku: shoe.sku });
    expect((await reviewShoe('approve', APPROVAL).expect(409)).body.code).toBe('duplicate_sku');
  });

  it('changes nothing when the corrected sizing lacks the pair’s size', async () => {
    const { staff, shoe, reviewShoe } = await setUpSubmission();
    await reviewShoe('approve', { ...APPROVAL, sizeCategory: 'youth' }).expect(422);
    expect(await listItems(staff, '/shoe-submissions')).toMatchObject([{ shoe }]);
  });

  it('ends the submitter’s right to edit the shoe', async () => {
    const { owner, shoe, reviewShoe } = await setUpSubmission();
    await reviewShoe('approve', APPROVAL);
    expect((await resubmitShoe(owner, shoe).expect(409)).body.code).toBe('already_reviewed');
  });

  it('is refused the second time', async () => {
    const { reviewShoe } = await setUpSubmission();
    await reviewShoe('approve', APPROVAL);
    expect((await reviewShoe('approve', APPROVAL).expect(409)).body.code).toBe('already_reviewed');
  });
});

describe('a merge', () => {
  it('moves the pair into the target’s supply and removes the submission', async () => {
    const { server, owner, shoe, reviewShoe } = await setUpSubmission();
    const targetShoeId = createShoe(server).id;
    await reviewShoe('merge', { targetShoeId }).expect(200);
    expect((await owner.api.get(`/shoes/${targetShoeId}`)).body.supply).toBe(1);
    expect(await listItems(owner, `/shoes?query=${shoe.sku}`)).toEqual([]);
  });

  it('alerts members who want the target in the pair’s size', async () => {
    const { server, otherMember, reviewShoe } = await setUpSubmission();
    const targetShoeId = createShoe(server).id;
    await otherMember.api.put(`/wishlist/${targetShoeId}`).send({ sizes: [10.5] });
    await reviewShoe('merge', { targetShoeId });
    await server.runDueJobs();
    expect(await listItems(otherMember, '/notifications')).toMatchObject([
      { category: 'wishlistMatches' },
    ]);
  });

  it('succeeds after the member deleted the pair', async () => {
    const { server, owner, staff, pair, reviewShoe } = await setUpSubmission();
    await owner.api.delete(`/closet/${pair.id}`).expect(204);
    await reviewShoe('merge', { targetShoeId: createShoe(server).id }).expect(200);
    expect(await listItems(staff, '/shoe-submissions')).toEqual([]);
  });

  it('adds the submitted SKU to the target with keepsSku', async () => {
    const { server, otherMember, shoe, reviewShoe } = await setUpSubmission();
    const { id, sku } = createShoe(server);
    await reviewShoe('merge', { targetShoeId: id, keepsSku: true });
    expect(await listItems(otherMember, `/shoes?query=${shoe.sku}`)).toMatchObject([{ id, sku }]);
  });

  it('refuses a pending target', async () => {
    const { shoe, reviewShoe } = await setUpSubmission();
    const { body } = await reviewShoe('merge', { targetShoeId: shoe.id }).expect(422);
    expect(body.code).toBe('target_not_approved');
  });
});

describe('a declined shoe', () => {
  it('leaves the queue, and the member keeps the pair and gets the reason', async () => {
    const { owner, staff, reviewShoe } = await setUpSubmission();
    await reviewShoe('decline', { reason: 'Check the name.' }).expect(204);
    expect(await listItems(staff, '/shoe-submissions')).toEqual([]);
    expect(await listItems(owner, '/closet')).toHaveLength(1);
    expect((await listItems(owner, '/notifications'))[0].body).toContain('Check the name.');
  });

  it('carries the reason on its pair', async () => {
    const { owner, reviewShoe } = await setUpSubmission();
    await reviewShoe('decline', { reason: 'Check the SKU.' });
    expect((await listItems(owner, '/closet'))[0].shoe.declineReason).toBe('Check the SKU.');
  });

  it('keeps its pair when it is resubmitted with another SKU', async () => {
    const { server, owner, staff, shoe, reviewShoe } = await setUpSubmission();
    await reviewShoe('decline', { reason: 'Check the SKU.' });
    await resubmitShoe(owner, shoe).expect(200);
    expect((await listItems(owner, '/closet'))[0].shoe).toEqual({ ...shoe, sku: 'D1GA-9999' });
    expect(await listItems(staff, '/shoe-submissions')).toMatchObject([{ sizes: [10.5] }]);
    expect(findShoeBySku(server.context, owner.id, shoe.sku)).toBeUndefined();
  });

  it('cannot be resubmitted by another member', async () => {
    const { otherMember, shoe, reviewShoe } = await setUpSubmission();
    await reviewShoe('decline', { reason: 'Check the SKU.' });
    expect((await resubmitShoe(otherMember, shoe)).status).toBe(404);
  });

  it('returns to the queue when the member corrects it', async () => {
    const { owner, staff, shoe, reviewShoe } = await setUpSubmission();
    await reviewShoe('decline', { reason: 'Check the name.' });
    await owner.api.post('/shoes').send({ ...UNLISTED_SHOE, name: 'Wave Rider 11' });
    expect(await listItems(staff, '/shoe-submissions')).toMatchObject([
      { shoe: { id: shoe.id, name: 'Wave Rider 11' } },
    ]);
  });
});
