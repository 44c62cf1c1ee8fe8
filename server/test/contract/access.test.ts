import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { getSuccessStatus } from '../../src/http/route.js';
import { errorSchema } from '../../src/http/schemas.js';
import { routes } from '../../src/modules/registry.js';
import { createExample, examples } from './examples/examples.js';
import { createFixture } from './fixture.js';
import { encodeRequest, sendRequest } from './httpClient.js';
import { operations } from './operations.js';
import { findLeaks } from './privateValues.js';

const PUBLIC_OPERATION_IDS = [
  'checkHealth',
  'createAppleNonce',
  'createPasskeySignInOptions',
  'getAndroidAssociation',
  'getAppleAssociation',
  'getLinkPage',
  'getPhoto',
  'getStockImage',
  'receivePaymentWebhook',
  'receiveShippingWebhook',
  'receiveSupportWebhook',
  'sendSignInCode',
  'signInWithApple',
  'signInWithPasskey',
  'verifySignInCode',
];

const fixture = await createFixture();
const { server, owner, partner, outsider, authenticator, memberWithoutProfile } = fixture;

const WRONG_ROLES_BY_ACCESS = {
  public: [],
  session: [],
  trader: [authenticator, memberWithoutProfile],
  authenticator: [owner, memberWithoutProfile],
};

function listIds(selectedOperations) {
  return selectedOperations.map(operation => operation.id).sort();
}

function hashDatabase() {
  return hash('sha1', server.context.db.$client.serialize());
}

function expectDeclaredBody({ route }, response) {
  const definition = response.status < 400 ? route.response : errorSchema;
  if (definition === null) {
    expect(response.text).toBe('');
  } else if ('contentTypes' in definition) {
    expect(definition.contentTypes).toContain(response.contentType);
  } else {
    // Parsing strips undeclared fields, so any such field makes the two differ.
    expect(response.body).toEqual(definition.parse(response.body));
  }
}

/** Sends `example` as `caller`, and checks the response against its schema and for leaks. */
async function sendChecked(operation, example, caller) {
  const response = await sendRequest(
    fixture.port,
    encodeRequest(operation, { ...example, caller }),
  );
  expect(response.status, response.text).toBeLessThan(500);
  expectDeclaredBody(operation, response);
  const viewer = response.body?.token ? response.body.user : caller;
  expect(findLeaks(server, viewer, response.text)).toEqual([]);
  return response;
}

async function expectNoEffect(operation, example, caller, expectedStatuses) {
  const previousHash = hashDatabase();
  const { status } = await sendChecked(operation, example, caller);
  expect(expectedStatuses).toContain(status);
  expect(hashDatabase(), 'The request changed the database').toBe(previousHash);
}

test('openapi.json lists every route', () => {
  expect(listIds(operations)).toEqual(routes.map(route => route.operationId).sort());
});

test('every operation has an example', () => {
  expect(Object.keys(examples).sort()).toEqual(listIds(operations));
});

test('only the listed operations are public', () => {
  expect(listIds(operations.filter(({ access }) => access === 'public'))).toEqual(
    PUBLIC_OPERATION_IDS,
  );
});

test('the leak check recognises each kind of private value in its owner’s responses', async () => {
  const tradePath = `/trades/${fixture.failedTrade.id}`;
  const paths = ['/account', '/closet', tradePath, `${tradePath}/support/messages`];
  const responses = await Promise.all(paths.map(path => owner.api.get(path).expect(200)));

  const leaks = findLeaks(server, partner, responses.map(response => response.text).join());

  expect(leaks.map(leak => leak.kind)).toEqual(
    expect.arrayContaining([
      'email',
      'supportMessage',
      'address',
      'legalName',
      'label',
      'trackingNumber',
      'paymentId',
      'failNote',
      'evidenceUrl',
      'reviewMessage',
      'reviewNote',
      'pendingShoe',
    ]),
  );
});

test.for(operations)(
  '$id serves only its permitted callers, and only declared data',
  async operation => {
    const example = await createExample(fixture, operation);

    if (!PUBLIC_OPERATION_IDS.includes(operation.id)) {
      await expectNoEffect(operation, example, undefined, [401]);
      await expectNoEffect(operation, example, { token: 'unknown' }, [401]);
    }
    if (example.signPayload) {
      await expectNoEffect(operation, { ...example, signPayload: undefined }, owner, [401]);
    }
    for (const member of WRONG_ROLES_BY_ACCESS[operation.access]) {
      await expectNoEffect(operation, example, member, [403]);
    }
    for (const member of example.deniedMembers) {
      await expectNoEffect(operation, example, member, [403, 404]);
    }
    if (operation.method === 'get') {
      await sendChecked(operation, example, partner);
      await sendChecked(operation, example, authenticator);
      const { text } = await sendChecked(operation, example, outsider);
      expect(text).not.toContain(fixture.failedTrade.id);
    }

    const response = await sendChecked(operation, example, example.caller);
    expect(response.status, response.text).toBe(getSuccessStatus(operation.route));
  },
);

test.for([
  ['addClosetItem', 'upload', outsider, 422],
  ['replaceAvatar', 'upload', outsider, 422],
  ['recordVerdicts', 'upload', authenticator, 422],
  ['createOffer', 'pair', outsider, 409],
  ['markNotificationsRead', 'notification', outsider, 204],
])(
  '%s changes nothing when its body names another member’s %s',
  async ([operationId, , caller, expectedStatus]) => {
    const operation = operations.find(({ id }) => id === operationId);
    await expectNoEffect(operation, await createExample(fixture, operation), caller, [
      expectedStatus,
    ]);
  },
);
