import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createMailbox } from '../../dev/standIns/mailbox.js';
import { startSmtpListener } from '../../dev/standIns/smtpListener.js';
import { StandInStore } from '../../dev/standIns/StandInStore.js';
import { uploadPhoto } from '../media.js';
import { ADDRESS, createApiClient } from '../members.js';
import { startChatwootServer } from '../providerServers/chatwootServer.js';
import { startHyperswitchServer } from '../providerServers/hyperswitchServer.js';
import { startKarrioServer } from '../providerServers/karrioServer.js';
import { runReleaseCommand, startRelease } from './release.js';

/** The release on an empty data directory, pointed at local SMTP and provider servers. */
export async function startDeployment(releaseDirectory) {
  const mailbox = createMailbox(new StandInStore(':memory:'));
  const smtpListener = await startSmtpListener(mailbox);
  onTestFinished(smtpListener.stopListening);
  const hyperswitch = await startHyperswitchServer();
  const karrio = await startKarrioServer();
  const chatwoot = await startChatwootServer();
  const settings = {
    PORT: '0',
    EXPENSIVE_REQUESTS_PER_MINUTE: '10000',
    DATA_DIRECTORY: mkdtempSync(join(releaseDirectory, 'data-')),
    PUBLIC_URL: 'https://api.crosslace.test',
    SECRET_KEY: 'production-test-secret-of-32-characters',
    SMTP_URL: smtpListener.url,
    MAIL_FROM: 'hello@crosslace.test',
    ...hyperswitch.settings,
    ...karrio.settings,
    ...chatwoot.settings,
  };
  return {
    ...(await startRelease(releaseDirectory, settings)),
    settings,
    mailbox,
    hyperswitch,
    karrio,
    runCommand: (...commandArguments) =>
      runReleaseCommand(releaseDirectory, settings, commandArguments),
  };
}

async function signIn(deployment, email) {
  await deployment.api.post('/auth/code').send({ email });
  const [code] = /\d{6}/.exec(deployment.mailbox.listMessages(email)[0].text);
  const { token, user } = (
    await deployment.api.post('/auth/verify').send({ email, code }).expect(200)
  ).body;
  return { id: user.id, email, code, token, api: createApiClient(deployment, token) };
}

export async function addPhotographedPair(trader) {
  const [shoe] = (await trader.api.get('/shoes?query=panda+dunk').expect(200)).body.items;
  const photoUrls = [await uploadPhoto(trader)];
  const pair = {
    shoeId: shoe.id,
    sizeUS: 10,
    condition: 'used',
    hasBox: true,
    willingness: 1,
    photoUrls,
  };
  return (await trader.api.post('/closet').send(pair).expect(201)).body;
}

/** A trader with a profile, an address and one `pair`. */
export async function signUpTrader(deployment, username) {
  const trader = await signIn(deployment, `${username}@example.com`);
  await trader.api
    .patch('/account')
    .send({ username, sizeUS: 10, favouriteBrands: [] })
    .expect(200);
  await trader.api.put('/account/address').send(ADDRESS).expect(200);
  return { ...trader, pair: await addPhotographedPair(trader) };
}

export async function signUpAuthenticator(deployment) {
  await deployment.runCommand('dist/cli/authenticator.js', 'grant', 'staff@example.com');
  return signIn(deployment, 'staff@example.com');
}
