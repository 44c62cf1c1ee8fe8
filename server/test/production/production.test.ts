import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { Agent, request as createRequest } from 'node:http';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { uploadPhoto } from '../media.js';
import { ADDRESS, createApiClient } from '../members.js';
import { acceptOffer, sendOnePairOffer } from '../offers.js';
import { readAllPages } from '../pages.js';
import { postWebhook } from '../providerServers/providerServer.js';
import {
  addPhotographedPair,
  signUpAuthenticator,
  signUpTrader,
  startDeployment,
} from './deployment.js';
import {
  buildRelease,
  runReleaseCommand,
  SERVER_DIRECTORY,
  startRelease,
  WAIT_OPTIONS,
} from './release.js';

vi.setConfig({ testTimeout: 240_000, hookTimeout: 240_000 });

let releaseDirectory;

beforeAll(async () => {
  releaseDirectory = await buildRelease();
});

afterAll(() => rmSync(releaseDirectory, { recursive: true }));

/** A trade with $40 from `payer`, in which both have paid and the centre has passed `payer`'s pair. */
async function startInspectedTrade(deployment) {
  const { api, hyperswitch, karrio } = deployment;
  const payer = await signUpTrader(deployment, 'maya');
  const payee = await signUpTrader(deployment, 'theo');
  const authenticator = await signUpAuthenticator(deployment);
  const offer = await sendOnePairOffer(payer, payee, { cashCents: 4000, cashPayer: 'from' });
  const { id } = await acceptOffer(payee, offer);

  const readTrade = async trader => (await trader.api.get(`/trades/${id}`).expect(200)).body;
  const readOwnSide = async trader => (await readTrade(trader)).sides.find(side => side.isMine);
  const postScan = (trackingNumber, status) =>
    postWebhook(api, 'shipping', karrio.scanParcel(trackingNumber, status)).expect(204);
  const postAction = (trader, action, body) =>
    authenticator.api
      .post(`/inspections/${id}/sides/${trader.id}/${action}`)
      .send(body)
      .expect(200);
  const postVerdict = (trader, verdict) =>
    postAction(trader, 'verdict', { items: [{ itemId: trader.pair.id, ...verdict }] });

  for (const trader of [payer, payee]) {
    const { paymentId, clientParameters } = (
      await trader.api.post(`/trades/${id}/checkout`).expect(200)
    ).body;
    hyperswitch.confirmPayment(clientParameters);
    await trader.api.post(`/trades/${id}/pay`).send({ paymentId }).expect(200);
    await postScan((await readOwnSide(trader)).inboundTracking, 'in_transit');
    await postAction(trader, 'receive');
  }
  await postVerdict(payer, { result: 'pass' });

  async function deliverParcels() {
    for (const trader of [payer, payee]) {
      const trackingNumber = (await readOwnSide(trader)).outboundTracking;
      await postAction(trader, 'dispatch', { trackingNumber });
      await postScan(trackingNumber, 'delivered');
    }
  }
  return { payer, payee, authenticator, readTrade, postVerdict, deliverParcels };
}

it('names every required setting of .env.example when none is set', async () => {
  const requiredNames = readFileSync(join(SERVER_DIRECTORY, '.env.example'), 'utf8').match(
    /^\w+/gm,
  );
  const { code, stderr } = await runReleaseCommand(releaseDirectory, {}, ['dist/main.js']).catch(
    error => error,
  );
  expect(code).toBe(1);
  expect(stderr.trim().split('\n').sort()).toEqual(
    requiredNames.map(name => `Missing setting ${name}`).sort(),
  );
});

it('serves no /dev route', async () => {
  const { api } = await startDeployment(releaseDirectory);
  expect((await api.get('/dev/mailbox')).status).toBe(404);
  expect((await api.post('/dev/sessions').send({ email: 'maya@example.com' })).status).toBe(404);
});

it('completes a trade and pays out its cash', async () => {
  const deployment = await startDeployment(releaseDirectory);
  const { api, hyperswitch } = deployment;
  const { payee, readTrade, postVerdict, deliverParcels } = await startInspectedTrade(deployment);
  await postVerdict(payee, { result: 'pass' });
  await deliverParcels();
  await expect
    .poll(() => readTrade(payee), WAIT_OPTIONS)
    .toMatchObject({
      status: 'complete',
      payouts: [{ claimUrl: expect.stringContaining('/payout-claim') }],
    });

  const [payout] = hyperswitch.payouts.values();
  payout.status = 'success';
  await postWebhook(api, 'payments', hyperswitch.createWebhook('payout_success', payout)).expect(
    204,
  );
  await expect
    .poll(() => readTrade(payee), WAIT_OPTIONS)
    .toMatchObject({ payouts: [{ status: 'succeeded' }] });
  expect([...hyperswitch.payouts.values()]).toMatchObject([{ amount: 4000 }]);
});

it('refunds a trade whose other pair fails, and returns both pairs', async () => {
  const deployment = await startDeployment(releaseDirectory);
  const { payer, payee, authenticator, readTrade, postVerdict, deliverParcels } =
    await startInspectedTrade(deployment);
  const photoUrls = [await uploadPhoto(authenticator)];
  await postVerdict(payee, {
    result: 'fail',
    reason: 'defect',
    note: 'The left sole is split.',
    photoUrls,
  });
  await deliverParcels();

  expect((await readTrade(payer)).status).toBe('refunded');
  expect([...deployment.hyperswitch.refunds.values()]).toMatchObject([{ amount: 7500 }]);
  expect((await payer.api.get('/closet')).body.items).toMatchObject([
    { id: payer.pair.id, locked: false },
  ]);
});

it('logs no token, code, address or secret, even when a provider fails', async () => {
  const deployment = await startDeployment(releaseDirectory);
  const { payer, payee, authenticator, postVerdict } = await startInspectedTrade(deployment);
  deployment.karrio.failNextWrite();
  await postVerdict(payee, { result: 'pass' });
  await deployment.waitForLog(/Karrio create shipment failed/);

  const secrets = Object.entries(deployment.settings).filter(([name]) => /KEY|SECRET/.test(name));
  const privateValues = [
    ...[payer, payee, authenticator].flatMap(({ email, code, token }) => [email, code, token]),
    ...secrets.map(([, value]) => value),
    ADDRESS.name,
    ADDRESS.line1,
  ];
  // A timestamp or process id could contain a sign-in code by chance.
  const logs = deployment.readLogs().replace(/"(time|pid)":\d+/g, '');
  expect(privateValues.filter(value => logs.includes(value))).toEqual([]);
});

it('answers a request in progress on SIGTERM, then closes its connection and exits', async () => {
  const { url, child, exitCode, waitForLog, mailbox } = await startDeployment(releaseDirectory);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = createRequest(`${url}/auth/code`, { method: 'POST', headers, agent });
  await once(request, 'continue');
  child.kill('SIGTERM');
  await waitForLog(/Draining/);

  const [response] = await once(request.end('{"email":"maya@example.com"}'), 'response');
  response.resume();
  expect(mailbox.listMessages('maya@example.com')).toHaveLength(1);
  const [nextResponse] = await once(createRequest(`${url}/health`, { agent }).end(), 'response');
  expect(nextResponse.resume().headers.connection).toBe('close');
  expect(await exitCode).toBe(0);
});

it('restores a backup that was taken under writes', async () => {
  const deployment = await startDeployment(releaseDirectory);
  const trader = await signUpTrader(deployment, 'maya');
  const backupDirectory = join(releaseDirectory, 'backup');
  const pairIds = [trader.pair.id];
  let isBackupRunning = true;
  const backup = deployment
    .runCommand('dist/cli/backup.js', backupDirectory)
    .finally(() => (isBackupRunning = false));
  while (isBackupRunning) {
    pairIds.push((await addPhotographedPair(trader)).id);
  }
  await backup;

  const restored = await startRelease(releaseDirectory, {
    ...deployment.settings,
    DATA_DIRECTORY: backupDirectory,
  });
  const api = createApiClient(restored, trader.token);
  const pairs = await readAllPages({ api }, '/closet');
  expect(pairs.map(({ id }) => id).sort()).toEqual(pairIds.slice(0, Math.max(pairs.length, 1)));
  for (const { photoUrls } of pairs) {
    await api.get(photoUrls[0]).expect(200);
  }
});
