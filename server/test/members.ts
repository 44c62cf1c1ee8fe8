import { createId } from '../src/db/ids.js';
import { createSession } from '../src/modules/auth/sessions.service.js';
import { insertUser } from '../src/modules/members/members.repository.js';

export const ADDRESS = {
  name: 'Jo Rivera',
  line1: '41 Alder Street',
  line2: null,
  city: 'Portland',
  state: 'OR',
  postalCode: '97205',
};

let memberCount = 0;

/** An HTTP client that sends `token` as its bearer header. */
export function createApiClient(server, token) {
  const bindMethod = method => path => server.api[method](path).auth(token, { type: 'bearer' });
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

/** A signed-in trader with a profile: the user row, plus `token` and an authenticated `api`. */
export function createTrader(server, overrides = {}) {
  memberCount += 1;
  const user = insertUser(server.context.db, {
    id: createId(),
    email: `member${memberCount}@example.com`,
    username: `member${memberCount}`,
    sizeUS: 10.5,
    createdAt: server.context.clock.getTime(),
    ...overrides,
  });
  const { token } = createSession(server.context, user);
  return { ...user, token, api: createApiClient(server, token) };
}

export function createAuthenticator(server) {
  return createTrader(server, { role: 'authenticator' });
}
