import { expect, it } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';

it('associates the domain with the iOS app', async () => {
  const { body } = await createTestServer({ APPLE_TEAM_ID: 'ABCDE12345' }).api.get(
    '/.well-known/apple-app-site-association',
  );
  const appIds = ['ABCDE12345.com.crosslace.app'];
  expect(body).toMatchObject({
    applinks: { details: [{ appIDs: appIds }] },
    webcredentials: { apps: appIds },
  });
});

it('associates the domain with each Android certificate', async () => {
  const fingerprints = ['AA', 'BB'].map(byte => Array(32).fill(byte).join(':'));
  const { body } = await createTestServer({
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join(','),
  }).api.get('/.well-known/assetlinks.json');
  expect(body[0].target.sha256_cert_fingerprints).toEqual(fingerprints);
});

it('escapes the id in the link page', async () => {
  const { text } = await createTestServer().api.get(`/app/trades/${encodeURIComponent('"><b>')}`);
  expect(text).toContain('href="crosslace://app/trades/%22%3E%3Cb%3E"');
});
