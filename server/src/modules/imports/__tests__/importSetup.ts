import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { createTrader } from '../../../../test/members.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';

const SHOES = {
  panda: { sku: 'DD1391-100', name: 'Nike Dunk Low Panda' },
  womenPanda: { sku: 'DD1503-101', name: 'Nike Dunk Low Panda (W)', sizeCategory: 'women' },
  youthPanda: { sku: 'CW1590-100', name: 'Nike Dunk Low Panda (GS)', sizeCategory: 'youth' },
  airForce: { sku: 'CW2288-111/315122-111', name: 'Nike Air Force 1 Low White' },
  zebra: { sku: 'CP9654', name: 'Yeezy Boost 350 V2 Zebra', brand: 'adidas' },
  militaryBlue: {
    sku: 'FV5029-141',
    name: 'Air Jordan 4 Retro Military Blue',
    brand: 'Jordan',
    nicknames: 'Industrial Blue',
  },
};

export function splitRows(text, delimiter = ',') {
  return Papa.parse(text, { delimiter }).data;
}

export function readFixture(fileName, delimiter) {
  return splitRows(
    readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8'),
    delimiter,
  );
}

/** The member's pairs, oldest first. */
export async function listPairs(member) {
  const { body } = await member.api.get('/closet?limit=100').expect(200);
  return body.items.reverse();
}

/** A server with a small catalogue and a trader. A sheet is CSV text or an array of rows. */
export function createImportSetup() {
  const server = createTestServer();
  const member = createTrader(server);
  const shoes = Object.fromEntries(
    Object.entries(SHOES).map(([key, shoe]) => [key, createShoe(server, shoe)]),
  );
  const bindRoute = (path, status) => async (sheet, options) => {
    const rows = typeof sheet === 'string' ? splitRows(sheet) : sheet;
    return (
      await member.api
        .post(path)
        .send({ rows, ...options })
        .expect(status)
    ).body;
  };
  return {
    server,
    member,
    shoes,
    previewSheet: bindRoute('/imports/preview', 200),
    importSheet: bindRoute('/imports', 201),
  };
}
