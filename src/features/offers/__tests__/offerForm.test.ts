import { findAmountError, formatCashText, parseCashCents } from '../offerForm';

it.each([
  ['40', 4000],
  ['19.99', 1999],
  ['.5', 50],
  ['40,5', 4050],
  ['1,250', 125_000],
  ['1,250.75', 125_075],
  ['', 0],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(parseCashCents(text)).toBe(expectedCents);
});

it.each(['forty', '-5', '1e3', '1.234', '4.0.0'])('rejects "%s"', text => {
  expect(findAmountError(text)).toBe('Enter an amount in dollars, such as 40.');
});

it('allows $5,000 and not a cent more', () => {
  expect(findAmountError('5000')).toBeUndefined();
  expect(findAmountError('5000.01')).toBe('Cash can be at most $5,000.');
});

it.each([0, 5, 4000, 4050, 499_999])('formats %i cents as text that parses back', cashCents => {
  expect(parseCashCents(formatCashText(cashCents))).toBe(cashCents);
});
