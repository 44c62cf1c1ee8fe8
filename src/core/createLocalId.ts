/** Unique on this device, but not secret: Hermes has no cryptographic random source. */
export function createLocalId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
