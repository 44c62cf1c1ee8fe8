import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { signInCodes } from '../../../db/schema/auth.js';
import { MINUTE_MS } from '../../../time.js';

const EMAIL = 'jo@example.com';
let server;

beforeEach(() => {
  server = createTestServer();
});

async function requestCode(email = EMAIL) {
  await server.api.post('/auth/code').send({ email }).expect(200);
  return server.standIns.mailbox.listMessages()[0].text.match(/\d{6}/)[0];
}

function verifyCode(code, email = EMAIL) {
  return server.api.post('/auth/verify').send({ email, code });
}

function getDifferentCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('e-mail sign-in', () => {
  it('creates an account without a profile on first use', async () => {
    const { body } = await verifyCode(await requestCode()).expect(200);
    expect(body.user).toMatchObject({ email: EMAIL, username: null, role: 'trader' });
  });

  it('finds the existing account whatever the case of the address', async () => {
    const trader = createTrader(server, { email: EMAIL });
    const { body } = await verifyCode(await requestCode(' Jo@Example.com '), 'JO@example.com');
    expect(body.user.id).toBe(trader.id);
  });

  it('gives the same answer for a known and an unknown address', async () => {
    createTrader(server, { email: EMAIL });
    const known = await server.api.post('/auth/code').send({ email: EMAIL });
    const unknown = await server.api.post('/auth/code').send({ email: 'new@example.com' });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('refuses a wrong code', async () => {
    const { body } = await verifyCode(getDifferentCode(await requestCode())).expect(401);
    expect(body.code).toBe('code_incorrect');
  });

  it('refuses a code of the wrong length as a wrong code', async () => {
    const { body } = await verifyCode((await requestCode()).slice(1)).expect(401);
    expect(body.code).toBe('code_incorrect');
  });

  it('accepts a code that is typed in two groups', async () => {
    await verifyCode((await requestCode()).replace(/\d{3}/, '$& ')).expect(200);
  });

  it('refuses a code the second time', async () => {
    const code = await requestCode();
    await verifyCode(code).expect(200);
    await verifyCode(code).expect(401);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    await server.advanceClock(10 * MINUTE_MS);
    await verifyCode(code).expect(401);
  });

  it('refuses the right code after 5 wrong attempts', async () => {
    const code = await requestCode();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await verifyCode(getDifferentCode(code));
    }
    await verifyCode(code).expect(401);
  });

  it('refuses a sixth unused code within an hour', async () => {
    for (let index = 0; index < 5; index += 1) {
      await requestCode();
    }
    await server.api.post('/auth/code').send({ email: EMAIL }).expect(429);
  });

  it('stores only a hash of the code', async () => {
    const code = await requestCode();
    expect(Object.values(server.context.db.select().from(signInCodes).get())).not.toContain(code);
  });

  it('keeps the previous code valid when the mail server is down', async () => {
    const code = await requestCode();
    server.context.providers.mailer = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };
    await server.api.post('/auth/code').send({ email: EMAIL }).expect(503);
    await verifyCode(code).expect(200);
  });
});
