const dollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  trailingZeroDisplay: 'stripIfInteger',
});

/** For a sentence: "$75" or "$1,075.50". */
export function formatMoney(cents: number): string {
  return dollarFormat.format(cents / 100);
}

export function sumCents<Item>(items: Item[], getCents: (item: Item) => number): number {
  return items.reduce((totalCents, item) => totalCents + getCents(item), 0);
}
