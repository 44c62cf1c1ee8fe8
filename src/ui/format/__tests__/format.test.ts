import { formatAmount } from '../money';
import { formatTimeLeft } from '../time';

it.each([
  [7500, '$75'],
  [7550, '$75.50'],
  [500000, '$5,000'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatAmount(cents)).toBe(expected);
});

it.each([
  ['2027-01-04T12:00:20Z', '1 min left'],
  ['2027-01-04T17:59:00Z', '5 h left'],
  ['2027-01-09T11:00:00Z', '4 days left'],
  ['2027-01-04T10:00:00Z', '2 h overdue'],
])('formats the deadline %s as %s', (deadline, expected) => {
  expect(formatTimeLeft(deadline, Date.parse('2027-01-04T12:00:00Z'))).toBe(expected);
});
