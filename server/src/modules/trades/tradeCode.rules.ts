import { randomInt } from 'node:crypto';

/** Omits characters that are misread on a label: 0, O, 1, I, L and U. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;
const QR_PAYLOAD_PATTERN = /^CROSSLACE:(?<code>\w+):(?<sideIndex>[01])$/i;

interface ScannedCode {
  code: string;
  /** Only a QR payload identifies a side. */
  sideIndex?: number;
}

export function createTradeCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

export function formatTradeCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function formatQrPayload(code: string, sideIndex: number): string {
  return `CROSSLACE:${code}:${sideIndex}`;
}

/** Reads a QR payload, or a typed code in any case and with any separators. */
export function parseScannedCode(input: string): ScannedCode {
  const payload = QR_PAYLOAD_PATTERN.exec(input)?.groups;
  return {
    code: (payload?.code ?? input).toUpperCase().replace(/[^A-Z0-9]/g, ''),
    sideIndex: payload && Number(payload.sideIndex),
  };
}
