import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import axios from 'axios';
import { AppState, Linking } from 'react-native';
import { createHyperswitchCardService } from '../hyperswitchCardService';

const CARD = {
  number: '4242424242424242',
  expiryMonth: '04',
  expiryYear: '30',
  securityCode: '123',
};
const CHALLENGE_URL = 'https://bank.test/challenge';
const CHALLENGED_PAYMENT = {
  status: 'requires_customer_action',
  next_action: { type: 'redirect_to_url', redirect_to_url: CHALLENGE_URL },
};

let server, storedPayment, confirmations, answerConfirmation, listeners;

function sendJson(response, body, status = 200) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function addListener(type, listener) {
  listeners.set(type, listener);
  return { remove: () => listeners.delete(type) };
}

beforeEach(async () => {
  storedPayment = { status: 'requires_payment_method' };
  confirmations = [];
  answerConfirmation = response => sendJson(response, { status: 'requires_capture' });
  listeners = new Map();
  jest.spyOn(Linking, 'addEventListener').mockImplementation(addListener);
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
  jest
    .spyOn(Linking, 'openURL')
    .mockReset()
    .mockImplementation(async () => listeners.get('change')('active'));
  server = createServer(async (request, response) => {
    if (request.method === 'GET') {
      sendJson(response, storedPayment);
      return;
    }
    confirmations.push({
      url: request.url,
      key: request.headers['api-key'],
      body: await json(request),
    });
    answerConfirmation(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.close().closeAllConnections();
  axios.interceptors.request.clear();
});

function authoriseCard() {
  const clientParameters = {
    paymentUrl: `http://127.0.0.1:${server.address().port}/payments/abc`,
    publishableKey: 'pk_test',
    clientSecret: 'abc_secret',
  };
  return createHyperswitchCardService().authoriseCard({ paymentId: 'id', clientParameters }, CARD);
}

it('confirms the payment with the card, the publishable key and the client secret', async () => {
  await authoriseCard();
  expect(confirmations).toMatchObject([
    {
      url: '/payments/abc/confirm',
      key: 'pk_test',
      body: {
        client_secret: 'abc_secret',
        return_url: 'crosslace://payment-return',
        payment_method_data: { card: { card_number: CARD.number, card_cvc: '123' } },
      },
    },
  ]);
});

it('resolves for a declined card', async () => {
  answerConfirmation = response => sendJson(response, { status: 'failed' });
  await expect(authoriseCard()).resolves.toBeUndefined();
});

it('does not confirm a payment that is already authorised', async () => {
  storedPayment = { status: 'requires_capture' };
  await authoriseCard();
  expect(confirmations).toEqual([]);
});

it.each([
  [400, 'card_invalid'],
  [503, 'payment_provider_unreachable'],
])('reports status %i as %s, without the card number', async (status, expectedCode) => {
  answerConfirmation = response => sendJson(response, { error: {} }, status);
  const error = await authoriseCard().catch(reason => reason);
  expect(error.code).toBe(expectedCode);
  expect(inspect(error, { depth: null })).not.toContain(CARD.number);
});

it('reports a timeout as retryable', async () => {
  answerConfirmation = () => {};
  axios.interceptors.request.use(config => ({ ...config, timeout: config.timeout / 100 }));
  await expect(authoriseCard()).rejects.toMatchObject({ isRetryable: true });
});

describe('3-D Secure', () => {
  beforeEach(() => {
    answerConfirmation = response => sendJson(response, CHALLENGED_PAYMENT);
  });

  it('waits for the return link', async () => {
    const openedUrl = new Promise(resolve =>
      Linking.openURL.mockImplementation(async url => resolve(url)),
    );
    const onAuthorised = jest.fn();
    const authorisation = authoriseCard().then(onAuthorised);
    expect(await openedUrl).toBe(CHALLENGE_URL);
    listeners.get('change')('background');
    listeners.get('url')({ url: 'crosslace://app/trades/1' });
    await new Promise(setImmediate);
    expect(onAuthorised).not.toHaveBeenCalled();

    listeners.get('url')({ url: 'crosslace://payment-return?status=requires_capture' });
    await authorisation;
    expect(listeners.size).toBe(0);
  });

  it('resolves when the member switches back without the link', async () => {
    await expect(authoriseCard()).resolves.toBeUndefined();
  });

  it('reopens an unfinished challenge without confirming again', async () => {
    storedPayment = CHALLENGED_PAYMENT;
    await authoriseCard();
    expect(Linking.openURL).toHaveBeenCalledWith(CHALLENGE_URL);
    expect(confirmations).toEqual([]);
  });

  it('rejects when no browser can open the challenge', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));
    await expect(authoriseCard()).rejects.toMatchObject({ code: 'card_check_unavailable' });
  });
});
