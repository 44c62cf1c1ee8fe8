const wholeDollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});
const exactFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Rounded to dollars: "$1,240". */
export function formatEstimate(cents: number): string {
  return wholeDollarFormat.format(cents / 100);
}

/** Always with cents, for receipts: "$75.00". */
export function formatExactAmount(cents: number): string {
  return exactFormat.format(cents / 100);
}

/** Exact, without zero cents, for sentences and buttons: "$75" or "$75.50". */
export function formatAmount(cents: number): string {
  return cents % 100 === 0 ? formatEstimate(cents) : formatExactAmount(cents);
}
