import { beforeEach, expect, it } from 'vitest';
import { createAuthenticator, createTrader } from '../../../test/members.js';
import { createTestServer } from '../../../test/testServer.js';
import { findUserByEmail } from '../../modules/members/members.repository.js';
import { grantAuthenticatorRole, revokeAuthenticatorRole } from '../authenticatorRole.js';

let server, context;

beforeEach(() => {
  server = createTestServer();
  context = server.context;
});

it('creates an authenticator for a new e-mail address', () => {
  grantAuthenticatorRole(context, 'staff@example.com');
  expect(findUserByEmail(context.db, 'staff@example.com').role).toBe('authenticator');
});

it('refuses to grant the role to a trader', () => {
  expect(() => grantAuthenticatorRole(context, createTrader(server).email)).toThrow(
    'trader profile',
  );
});

it('revokes the role', () => {
  const { email } = createAuthenticator(server);
  revokeAuthenticatorRole(context, email);
  expect(findUserByEmail(context.db, email).role).toBe('trader');
});

it('ends the sessions of a revoked authenticator', async () => {
  const { email, api } = createAuthenticator(server);
  revokeAuthenticatorRole(context, email);
  expect((await api.get('/account')).status).toBe(401);
});

it('refuses to revoke the role of an unknown address', () => {
  expect(() => revokeAuthenticatorRole(context, 'nobody@example.com')).toThrow(
    'not an authenticator',
  );
});
