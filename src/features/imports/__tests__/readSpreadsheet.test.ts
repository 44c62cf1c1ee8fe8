import { readSpreadsheet } from '../readSpreadsheet';
import { splitCsv } from '../splitCsv';

describe('splitCsv', () => {
  it.each([
    ['tabs', 'sku\tsize\nCP9654\t9,5'],
    ['pipes', 'sku|size\nCP9654|9,5'],
    ['a quoted decimal comma', 'sku,size\nCP9654,"9,5"'],
    [
      'semicolons under titles with commas',
      'Shelf, top, left\nMay 3, 2026\n\nsku;size\nB75806;10\nCP9654;9,5',
    ],
    ['semicolons and decimal commas without a header', 'B75806;10,5\nCP9654;9,5'],
    ['mixed line endings', 'sku;size\r\nB75806;10\nB75806;11\rCP9654;9,5\r\n'],
  ])('splits a file with %s', (_name, text) => {
    expect(splitCsv(text).at(-1)).toEqual(['CP9654', '9,5']);
  });

  it('obeys a sep= line and does not count it as a row', () => {
    expect(splitCsv('\uFEFFsep=^\r\nsku^size')).toEqual([['sku', 'size']]);
  });

  it('keeps blank rows, except at the end', () => {
    expect(splitCsv('\nsku,size\n\nCP9654,9\n,\n\n')).toEqual([
      [''],
      ['sku', 'size'],
      [''],
      ['CP9654', '9'],
    ]);
  });

  it('names the row of an unclosed quote', () => {
    expect(() => splitCsv('name,size\n"Zebra,9\nPanda,10')).toThrow(
      'Row 2 has a stray quotation mark',
    );
  });
});

describe('readSpreadsheet', () => {
  it.each([
    ['a workbook', { name: 'Pairs.XLSX' }, /export the sheet as CSV/],
    ['a renamed workbook', { readText: async () => 'PK\u0003\u0004' }, /export the sheet as CSV/],
    ['an oversized file', { byteCount: 2 * 1024 * 1024 + 1 }, /over 2 MB/],
    [
      'a file that cannot be read',
      { readText: () => Promise.reject(new Error('EIO')) },
      /CSV UTF-8/,
    ],
    ['a binary file', { readText: async () => 's\0k\0u\0' }, /CSV UTF-8/],
    ['an empty file', { readText: async () => '\n' }, /empty/],
  ])('says what to do with %s', async (_name, overrides, message) => {
    const file = {
      name: 'pairs.csv',
      byteCount: 10,
      readText: async () => 'sku,size',
      ...overrides,
    };
    await expect(readSpreadsheet(file)).rejects.toThrow(message);
  });
});
