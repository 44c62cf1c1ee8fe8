import { RealtimeClient } from '../RealtimeClient';

let sockets, client;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  global.WebSocket = function FakeWebSocket(url) {
    sockets.push(Object.assign(this, { url, send: jest.fn(), close: jest.fn() }));
  };
  client = new RealtimeClient('https://api.example.com', 'secret');
  client.openSocket();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Drops the connection, and returns the fake time that passes until the next attempt. */
function measureRetryDelay() {
  const startTime = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

it('sends the token in a message, not in the URL', () => {
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://api.example.com/socket');
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
});

it('doubles the retry delay up to 30 seconds', () => {
  expect(Array.from({ length: 7 }, measureRetryDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

it('resets the retry delay after a successful connection', () => {
  measureRetryDelay();
  sockets.at(-1).onmessage({ data: '{"type":"ready"}' });
  expect(measureRetryDelay()).toBe(1000);
});

it('does not reconnect after closeSocket', () => {
  sockets[0].onclose({ code: 1006 });
  client.closeSocket();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
