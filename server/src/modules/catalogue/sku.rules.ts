const MIN_CODE_LENGTH = 4;

/** Upper case without punctuation: "dd1391 100" and "DD1391-100" are the same code. */
export function normaliseSku(sku: string): string {
  return sku
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** Splits "315122-111/CW2288-111" into its style codes. Fragments such as "N/A" are dropped. */
export function splitSkus(skuList: string): string[] {
  return skuList
    .split(/[/,;|]/)
    .map(sku => sku.trim().toUpperCase())
    .filter(sku => normaliseSku(sku).length >= MIN_CODE_LENGTH);
}

export function parseSkuCodes(skuList: string): string[] {
  return splitSkus(skuList).map(normaliseSku);
}
