import { randomUUID } from 'node:crypto';
import { createAppleSignInBody } from '../../../src/modules/auth/__tests__/appleIdentity.js';
import { createVirtualAuthenticator } from '../../../src/modules/auth/__tests__/virtualAuthenticator.js';
import { uploadPhoto } from '../../media.js';
import { createTrader } from '../../members.js';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function createPasskeyRegistration({ server }) {
  const caller = createTrader(server);
  const device = createVirtualAuthenticator(server.context.settings.PUBLIC_URL);
  const { body: options } = await caller.api.post('/account/passkeys/options').expect(200);
  return { caller, device, body: { name: 'iPhone', credential: device.createCredential(options) } };
}

async function registerPasskey(fixture) {
  const { caller, device, body } = await createPasskeyRegistration(fixture);
  const response = await caller.api.post('/account/passkeys').send(body).expect(201);
  return { caller, device, id: response.body.id };
}

async function readNotificationId(member) {
  return (await member.api.get('/notifications').expect(200)).body.items[0].id;
}

export const accountExamples = {
  checkHealth: () => ({}),
  getAppleAssociation: () => ({}),
  getAndroidAssociation: () => ({}),
  getLinkPage: ({ shoe }) => ({ params: { section: 'shoes', id: shoe.id }, deniedMembers: [] }),

  sendSignInCode: () => ({ body: { email: createEmail() } }),
  async verifySignInCode({ server }) {
    const email = createEmail();
    await server.api.post('/auth/code').send({ email }).expect(200);
    const [code] = server.standIns.mailbox.listMessages(email)[0].text.match(/\d{6}/);
    return { body: { email, code } };
  },
  revokeSession: ({ server }) => ({ caller: createTrader(server) }),
  revokeAllSessions: ({ server }) => ({ caller: createTrader(server) }),
  createAppleNonce: () => ({}),
  signInWithApple: async ({ server }) => ({
    body: {
      ...(await createAppleSignInBody(server, { sub: randomUUID(), email: createEmail() })),
      authorizationCode: randomUUID(),
    },
  }),

  createPasskeySignInOptions: () => ({}),
  createPasskeyRegistrationOptions: () => ({}),
  registerPasskey: createPasskeyRegistration,
  listPasskeys: async fixture => ({ caller: (await registerPasskey(fixture)).caller }),
  async signInWithPasskey(fixture) {
    const { device } = await registerPasskey(fixture);
    const { body: options } = await fixture.server.api.post('/auth/passkey/options').expect(200);
    return { body: { credential: device.createAssertion(options) } };
  },
  async removePasskey(fixture) {
    const { caller, id } = await registerPasskey(fixture);
    return { caller, params: { id } };
  },

  getAccount: () => ({}),
  updateProfile: ({ owner }) => ({
    body: { username: owner.username, sizeUS: 10.5, favouriteBrands: ['Nike'] },
  }),
  deleteAccount: ({ server }) => ({ caller: createTrader(server) }),
  listDeletionBlockers: () => ({}),
  checkUsernameAvailability: ({ partner }) => ({ query: { username: partner.username } }),
  saveAddress: ({ owner }) => ({ body: owner.address }),
  replaceAvatar: async ({ owner }) => ({ body: { avatarUrl: await uploadPhoto(owner) } }),

  listNotifications: () => ({ query: { limit: 100 } }),
  getUnreadCount: () => ({}),
  markNotificationsRead: async ({ owner }) => ({ body: { id: await readNotificationId(owner) } }),
  getNotification: async ({ owner, partner, outsider }) => ({
    params: { id: await readNotificationId(owner) },
    deniedMembers: [partner, outsider],
  }),
  getNotificationSettings: () => ({}),
  updateNotificationSettings: () => ({ body: { offers: true, followers: false } }),
  savePushToken: () => ({ body: { pushToken: randomUUID() } }),
};
