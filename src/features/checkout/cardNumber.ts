interface CardFormat {
  brand?: string;
  lengths: number[];
  /** Captures the digit groups as they are printed on the card. */
  groupPattern: RegExp;
  securityCodeLength: number;
}

const DEFAULT_FORMAT: CardFormat = {
  lengths: [13, 14, 15, 16, 17, 18, 19],
  groupPattern: /(\d{1,4})(\d{0,4})(\d{0,4})(\d{0,4})(\d*)/,
  securityCodeLength: 3,
};

const BRAND_FORMATS: (Partial<CardFormat> & { prefix: RegExp })[] = [
  { brand: 'Visa', prefix: /^4/, lengths: [13, 16, 19] },
  { brand: 'Mastercard', prefix: /^(5[1-5]|22[2-9]|2[3-7])/, lengths: [16] },
  {
    brand: 'Amex',
    prefix: /^3[47]/,
    lengths: [15],
    groupPattern: /(\d{1,4})(\d{0,6})(\d*)/,
    securityCodeLength: 4,
  },
  { brand: 'Discover', prefix: /^(6011|64[4-9]|65)/, lengths: [16, 17, 18, 19] },
];

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function getCardFormat(cardNumber: string): CardFormat {
  const digits = extractDigits(cardNumber);
  return { ...DEFAULT_FORMAT, ...BRAND_FORMATS.find(({ prefix }) => prefix.test(digits)) };
}

export function formatCardNumber(text: string): string {
  const { lengths, groupPattern } = getCardFormat(text);
  const digits = extractDigits(text).slice(0, Math.max(...lengths));
  return groupPattern.exec(digits)?.slice(1).join(' ').trim() ?? '';
}

function hasValidLuhnChecksum(digits: string): boolean {
  const checksum = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);
  return checksum % 10 === 0;
}

export function isValidCardNumber(text: string): boolean {
  const digits = extractDigits(text);
  return getCardFormat(digits).lengths.includes(digits.length) && hasValidLuhnChecksum(digits);
}
