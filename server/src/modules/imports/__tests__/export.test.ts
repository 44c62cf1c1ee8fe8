import { expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { createImportSetup, listPairs, splitRows } from './importSetup.js';

const FLAW_NOTES = [
  null,
  '=1+1',
  '+a\n=b',
  '-',
  '@heel',
  "'=quoted",
  "'90s glue",
  'N/A',
  'Scuff, "small"; toe',
  '="x"',
  'Łódź 👟',
];

function createVariedCloset({ server, shoes }) {
  const owner = createTrader(server);
  const shoeList = Object.values(shoes);
  FLAW_NOTES.forEach((flawNote, index) =>
    createPair(server, owner, {
      shoeId: shoeList[index % shoeList.length].id,
      sizeUS: 5 + (index % 4) / 2,
      condition: index % 2 ? 'used' : 'deadstock',
      hasBox: index % 4 < 2,
      willingness: (index % 3) + 1,
      flawNote,
    }),
  );
  return owner;
}

async function listPairValues(member) {
  return (await listPairs(member)).map(pair => [
    pair.shoeId,
    pair.sizeUS,
    pair.condition,
    pair.hasBox,
    pair.willingness,
    pair.flawNote,
  ]);
}

it('exports a file that imports back to the same pairs', async () => {
  const setup = createImportSetup();
  const owner = createVariedCloset(setup);
  const { text } = await owner.api.get('/exports/closet').expect('Content-Type', /text\/csv/);
  await setup.importSheet(text);
  expect(await listPairValues(setup.member)).toEqual(await listPairValues(owner));
});

it('exports no cell that starts a formula', async () => {
  const { text } = await createVariedCloset(createImportSetup()).api.get('/exports/closet');
  const cells = splitRows(text).flat();
  expect(cells).toContain("'=1+1");
  expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
});

it('offers a template whose example row is not imported', async () => {
  const { member, importSheet } = createImportSetup();
  const { text } = await member.api.get('/imports/template');
  expect(await importSheet(`${text}\r\nCP9654,9,used,open,no,Creased`)).toMatchObject({
    rowsTotal: 1,
    rowsOk: 1,
  });
});
