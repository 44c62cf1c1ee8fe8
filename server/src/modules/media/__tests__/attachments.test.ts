import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { uploadPhoto } from '../../../../test/media.js';
import { createAuthenticator, createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { MEDIA_DIRECTORY_NAME } from '../../../providers/media/diskMediaStorage.js';
import { DAY_MS, HOUR_MS } from '../../../time.js';
import { attachMedia, releaseMedia, retainMedia } from '../media.service.js';

let server;
let owner;
let url;

beforeEach(async () => {
  server = createTestServer();
  owner = createTrader(server);
  url = await uploadPhoto(owner);
});

const attachPublicly = () => attachMedia(server.context, owner.id, [url], 'public');
const listFiles = () =>
  readdirSync(join(server.context.settings.DATA_DIRECTORY, MEDIA_DIRECTORY_NAME));

describe('an unattached upload', () => {
  it('is readable by its owner only', async () => {
    await owner.api.get(url).expect(200).expect('Cache-Control', 'no-store');
    await createTrader(server).api.get(url).expect(404);
    await server.api.get(url).expect(404);
  });

  it('cannot be attached by another member', () => {
    expect(() => attachMedia(server.context, createTrader(server).id, [url], 'public')).toThrow(
      /isn’t available/,
    );
  });

  it('has its files removed after a day', async () => {
    await server.advanceClock(23 * HOUR_MS);
    expect(listFiles()).toHaveLength(2);
    await server.advanceClock(HOUR_MS);
    expect(listFiles()).toEqual([]);
  });

  it('cannot be attached between its expiry and the purge', () => {
    server.standIns.clock.advanceTime(DAY_MS);
    expect(attachPublicly).toThrow(/isn’t available/);
  });
});

describe('a public photo', () => {
  beforeEach(attachPublicly);

  it('stays readable without a session', async () => {
    await server.advanceClock(2 * DAY_MS);
    await server.api.get(url).expect(200).expect('Content-Type', 'image/jpeg');
  });

  it('is hidden on release and then removed', async () => {
    releaseMedia(server.context, [url]);
    await server.api.get(url).expect(404);
    await server.advanceClock(DAY_MS);
    expect(listFiles()).toEqual([]);
  });

  it.each([
    ['a second attachment', attachPublicly],
    ['a snapshot', () => retainMedia(server.context, [url])],
  ])('outlives a release while %s shows it', async (_name, addReference) => {
    addReference();
    releaseMedia(server.context, [url]);
    await server.advanceClock(2 * DAY_MS);
    await server.api.get(url).expect(200);
  });
});

describe('evidence', () => {
  let authenticator;
  let evidenceUrl;

  beforeEach(async () => {
    authenticator = createAuthenticator(server);
    evidenceUrl = await uploadPhoto(authenticator);
    attachMedia(server.context, authenticator.id, [evidenceUrl], 'evidence', owner.id);
  });

  it('is readable by its reader and authenticators only', async () => {
    await owner.api.get(evidenceUrl).expect(200).expect('Cache-Control', 'no-store');
    await createAuthenticator(server).api.get(evidenceUrl).expect(200);
    await createTrader(server).api.get(evidenceUrl).expect(404);
    await server.api.get(`${evidenceUrl}?size=thumbnail`).expect(404);
  });

  it('cannot be given another audience', () => {
    const attachAgain = (...audience) =>
      attachMedia(server.context, authenticator.id, [evidenceUrl], ...audience);
    expect(() => attachAgain('public')).toThrow(/isn’t available/);
    expect(() => attachAgain('evidence', createTrader(server).id)).toThrow(/isn’t available/);
  });
});
