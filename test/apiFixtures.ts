import { randomUUID } from 'node:crypto';

export const ADDRESS = {
  name: 'Jo Rivera',
  line1: '41 Alder Street',
  city: 'Portland',
  state: 'OR',
  postalCode: '97205',
};

/** A JSON client for arranging test data. Each method resolves to the body or throws. */
export function createFixtureClient(apiUrl, token) {
  const bindMethod = method => async (path, body) => {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  };
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export function createUniqueName(prefix = 'kicks') {
  return `${prefix}_${randomUUID().slice(0, 6)}`;
}

/** Resolves to the user's fields, plus `token` and an authenticated `api`. */
export async function signInMember(apiUrl, email, role) {
  const { token, user } = await createFixtureClient(apiUrl).post('/dev/sessions', { email, role });
  return { ...user, token, api: createFixtureClient(apiUrl, token) };
}

/** A new trader with a profile and an address. */
export async function createTrader(apiUrl, profile = {}) {
  const username = profile.username ?? createUniqueName();
  const member = await signInMember(apiUrl, `${username}@example.com`);
  await member.api.patch('/account', {
    username,
    sizeUS: 10.5,
    favouriteBrands: ['Nike', 'Jordan'],
    ...profile,
  });
  return { ...member, ...(await member.api.put('/account/address', ADDRESS)) };
}

export function createAuthenticator(apiUrl) {
  return signInMember(apiUrl, `${createUniqueName('staff')}@example.com`, 'authenticator');
}

export async function readSignInCode(apiUrl, email) {
  const { items } = await createFixtureClient(apiUrl).get(
    `/dev/mailbox?to=${encodeURIComponent(email)}`,
  );
  return items[0].text.match(/\d{6}/)[0];
}
