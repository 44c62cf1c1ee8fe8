import { describe, expect, it } from 'vitest';
import { resolveSize } from '../sizeCell.rules.js';
import {
  parseBox,
  parseBoxMention,
  parseCondition,
  parseQuantity,
  parseWillingness,
} from '../valueCells.rules.js';

const createSizedShoe = (sizeCategory, brand = 'Nike') => ({ sizeCategory, brand });

describe('resolveSize', () => {
  it.each([
    '10.5',
    '10,5',
    '10.50',
    '10½',
    '10 1/2',
    'US 10.5',
    '10.5 US',
    'M10.5',
    'US M 10.5',
    'Men’s 10.5',
    'sz. 10.5',
    '10.5 (M)',
    '10.5 D',
    '10.5 2E',
    '12W / 10.5M',
    'M 10.5 W 12',
    '10.5M 12W',
    'US 10.5 (EU 44.5)',
    'UK 9.5 / US 10.5',
    '１０.５',
  ])('reads %s as men’s 10.5', text => {
    expect(resolveSize(text, createSizedShoe('men'))).toEqual({ sizeUS: 10.5 });
  });

  it.each([
    ['12W / 10.5M', 'women', 12],
    ['WMNS 8', 'women', 8],
    ['8', 'women', 8],
    ['6Y / 7.5W', 'youth', 6],
    ['6 GS', 'youth', 6],
  ])('reads %s on a %s shoe as %d', (text, category, sizeUS) => {
    expect(resolveSize(text, createSizedShoe(category))).toEqual({ sizeUS });
  });

  it.each([
    ['', /missing/],
    ['42', /European/],
    ['EU 42 2/3', /European/],
    ['UK 9', /UK size/],
    ['28cm', /centimetres/],
    ['12C', /child’s/],
    ['10 / 10.5', /more than one/],
    ['10.3', /isn’t a US men’s size/],
    ['XL', /isn’t a shoe size/],
    ['10-May', /isn’t a shoe size/],
    ['-10', /isn’t a shoe size/],
  ])('refuses "%s" and says why', (text, message) => {
    expect(resolveSize(text, createSizedShoe('men'))).toEqual({
      error: expect.stringMatching(message),
    });
  });

  it.each([
    ['10W', 'men', 'Nike', 8.5],
    ['10W', 'men', 'adidas', 9],
    ['7M', 'women', 'Nike', 8.5],
    ['6Y', 'men', 'Nike', 6],
    ['10M', 'youth', 'Nike', undefined],
  ])('suggests a conversion of %s for a %s %s shoe', (text, category, brand, suggestedSizeUS) => {
    expect(resolveSize(text, createSizedShoe(category, brand))).toEqual({
      error: expect.stringContaining('but this shoe comes in'),
      suggestedSizeUS,
    });
  });
});

describe('parseCondition', () => {
  it.each([
    'DS',
    'Dead Stock',
    'DSWT',
    'BNIB',
    'Brand New/No Box',
    'never worn',
    'New with tags',
    'DS 10/10',
  ])('reads %s as deadstock', text => {
    expect(parseCondition(text)).toBe('deadstock');
  });

  it.each([
    'VNDS/OG All',
    'Lightly used',
    'like new',
    'not DS',
    'Pre-owned',
    'worn 2x',
    '8.5/10',
    'PADS',
  ])('reads %s as used', text => {
    expect(parseCondition(text)).toBe('used');
  });

  it.each([
    'mint',
    '10/10',
    'tried on',
    'new / used',
    'new laces',
    'DS tried on',
    '9',
    '3/10/2024',
  ])('leaves %s to the member', text => {
    expect(parseCondition(text)).toBeUndefined();
  });
});

it.each([
  ['Used/No Box', false],
  ['DS w/o box', false],
  ['VNDS/OG All', true],
  ['used, no lid', true],
  ['used, replacement box', undefined],
  ['used', null],
])('reads the box in the condition %s as %s', (text, expected) => {
  expect(parseBoxMention(text)).toBe(expected);
});

it.each([
  ['Y', true],
  ['TRUE', true],
  ['✓', true],
  ['OG', true],
  ['none', false],
  ['0', false],
  ['x', undefined],
])('reads the box cell %s as %s', (text, expected) => {
  expect(parseBox(text)).toBe(expected);
});

it.each([
  ['Open to trade', 1],
  ['2.0', 2],
  ['3 - Untouchable', 3],
  ['Not for trade', 3],
  ['4', undefined],
  ['1.5', undefined],
])('reads the willingness %s as %s', (text, expected) => {
  expect(parseWillingness(text)).toBe(expected);
});

it.each([
  ['x2', 2],
  ['2 pairs', 2],
  ['2.00', 2],
  ['1.5', undefined],
  ['1,000', undefined],
  ['-1', undefined],
])('reads the quantity %s as %s', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});
