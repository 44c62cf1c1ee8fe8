import { once } from 'node:events';
import { expect, test } from 'vitest';
import { memberEventSchema } from '../../src/realtime/events.js';
import { createAuthenticator } from '../members.js';
import { readAllPages } from '../pages.js';
import { createTestServer } from '../testServer.js';
import { addTradeHistory, createCommunity } from './fixture.js';
import { openSocket, startListening } from './httpClient.js';
import { findLeaks } from './privateValues.js';

/** Opens a socket. The returned function closes it and resolves to the events that it received. */
async function recordEvents(port, member) {
  const socket = await openSocket(port, member);
  await once(socket, 'message');
  const events = [];
  socket.on('message', message => events.push(JSON.parse(message)));
  return async () => {
    socket.close();
    await once(socket, 'close');
    return events;
  };
}

function listTypes(events) {
  return [...new Set(events.map(event => event.type))];
}

test('socket events hold only ids, and reach only the members that they concern', async () => {
  const server = createTestServer();
  const community = await createCommunity(server);
  const port = await startListening(server);
  const members = [
    community.owner,
    community.partner,
    community.outsider,
    createAuthenticator(server),
  ];
  const recordings = await Promise.all(members.map(member => recordEvents(port, member)));

  await addTradeHistory(community);

  const [ownerEvents, partnerEvents, ...otherEvents] = await Promise.all(
    recordings.map(stopRecording => stopRecording()),
  );
  const participantEvents = [...ownerEvents, ...partnerEvents];
  expect(participantEvents).toEqual(memberEventSchema.array().parse(participantEvents));
  expect(listTypes(ownerEvents)).toEqual(
    expect.arrayContaining(['trade.updated', 'support.message']),
  );
  expect(listTypes(partnerEvents)).toEqual(
    expect.arrayContaining(['trade.updated', 'offer.received']),
  );
  expect(listTypes(partnerEvents)).not.toContain('support.message');
  expect(otherEvents.flat()).toEqual([]);
});

async function readMessages(server, member) {
  return {
    mail: server.standIns.mailbox.listMessages(member.email),
    notifications: await readAllPages(member, '/notifications'),
  };
}

test('a trader’s e-mails and notifications hold none of the other trader’s private values', async () => {
  const server = createTestServer();
  const { traders } = await addTradeHistory(await createCommunity(server));

  for (const trader of traders) {
    const messages = await readMessages(server, trader);
    expect(messages.mail).not.toEqual([]);
    expect(findLeaks(server, trader, JSON.stringify(messages))).toEqual([]);
  }
});

test('the other trader is told neither why a pair failed nor that it was reviewed', async () => {
  const server = createTestServer();
  const trade = await addTradeHistory(await createCommunity(server));
  const { reason, reasonLabel } = (await trade.readOwnSide(trade.sender)).pairs[0].evidence;

  const text = JSON.stringify([
    await readMessages(server, trade.accepter),
    await readAllPages(trade.accepter, '/trades'),
    await trade.readTrade(trade.accepter),
  ]);

  expect(text).not.toMatch(new RegExp(`${reason}|${reasonLabel}|review[_ ]`, 'i'));
});

test('a member outside a trade gets no e-mail or notification about it', async () => {
  const server = createTestServer();
  const community = await createCommunity(server);
  const previousMessages = await readMessages(server, community.outsider);

  await addTradeHistory(community);

  expect(await readMessages(server, community.outsider)).toEqual(previousMessages);
});
