import { cardSchema, formatExpiry } from '../cardForm';
import { formatCardNumber, getCardFormat } from '../cardNumber';

const VALID_VALUES = { number: '4242 4242 4242 4242', expiry: '12/49', securityCode: '123' };

function findFirstInvalidField(values) {
  return cardSchema.safeParse(values).error?.issues[0].path[0];
}

afterEach(() => jest.useRealTimers());

test.each([
  ['', ''],
  ['4242 ', '4242'],
  ['42424', '4242 4'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['55555555555544449', '5555 5555 5555 4444'],
])('formats the card number %j as %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['4242', 'Visa'],
  ['5555', 'Mastercard'],
  ['2223', 'Mastercard'],
  ['3782', 'Amex'],
  ['6011', 'Discover'],
  ['3566', undefined],
])('detects the brand of a number that starts %s', (prefix, expectedBrand) => {
  expect(getCardFormat(prefix).brand).toBe(expectedBrand);
});

test.each([
  ['1', '1'],
  ['4', '04'],
  ['12/', '12'],
  ['123', '12/3'],
  ['1/29', '01/29'],
  ['12/202', '12/202'],
  ['12/2029', '12/29'],
  ['12/299', '12/29'],
])('formats the expiry %j as %j', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

test('converts valid values to the card adapter’s details', () => {
  expect(cardSchema.parse(VALID_VALUES)).toEqual({
    number: '4242424242424242',
    expiryMonth: '12',
    expiryYear: '2049',
    securityCode: '123',
  });
});

test('accepts a valid number of an unrecognised brand', () => {
  expect(findFirstInvalidField({ ...VALID_VALUES, number: '3566002020360505' })).toBeUndefined();
});

test.each([
  ['a wrong check digit', { number: '4242 4242 4242 4241' }, 'number'],
  ['a short number with a valid checksum', { number: '4242 4242' }, 'number'],
  ['month 13', { expiry: '13/49' }, 'expiry'],
  ['a two-digit security code', { securityCode: '12' }, 'securityCode'],
  ['a three-digit Amex security code', { number: '3782 822463 10005' }, 'securityCode'],
])('rejects %s', (_description, overrides, expectedField) => {
  expect(findFirstInvalidField({ ...VALID_VALUES, ...overrides })).toBe(expectedField);
});

test('accepts a card until the end of its expiry month', () => {
  const values = { ...VALID_VALUES, expiry: '12/30' };
  jest.useFakeTimers({ now: new Date(2030, 11, 31, 23) });
  expect(findFirstInvalidField(values)).toBeUndefined();
  jest.setSystemTime(new Date(2031, 0, 1, 1));
  expect(findFirstInvalidField(values)).toBe('expiry');
});
