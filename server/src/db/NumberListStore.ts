import type { CacheStore } from './cacheStores.js';

/** No list starts at zero, so a zero in `offsets` means that the key has none. */
const FIRST_OFFSET = 1;

/** The share of the buffer that a compaction may fill. The lists beyond it are dropped. */
const MAX_COMPACTED_SHARE = 0.8;

function readList(buffer: Float64Array, offset: number): number[] {
  // A loop copies ten times as fast as `Array.from`.
  const list = new Array<number>(buffer[offset] as number);
  for (let index = 0; index < list.length; index++) {
    list[index] = buffer[offset + 1 + index] as number;
  }
  return list;
}

/**
 * Lists of numbers by integer key, one after another in a single buffer. For many short lists this
 * takes half the memory of a Map of arrays, and gives the garbage collector nothing to trace.
 */
export class NumberListStore implements CacheStore<number, number[]> {
  /** Each list's length, then its numbers. */
  private buffer: Float64Array;
  private offsets: Uint32Array;
  private endOffset = FIRST_OFFSET;

  /** A key of `keyCount` or more is never stored. `capacity` is the length of the buffer. */
  constructor(
    private readonly keyCount: number,
    private readonly capacity: number,
  ) {
    this.buffer = new Float64Array(capacity);
    this.offsets = new Uint32Array(keyCount);
  }

  get(key: number): number[] | undefined {
    const offset = this.offsets[key];
    return offset ? readList(this.buffer, offset) : undefined;
  }

  set(key: number, list: number[]): void {
    this.delete(key);
    if (this.endOffset + list.length >= this.capacity) {
      this.compactBuffer();
    }
    this.appendList(key, list, this.capacity);
  }

  delete(key: number): void {
    this.offsets[key] = 0;
  }

  clear(): void {
    this.offsets = new Uint32Array(this.keyCount);
    this.endOffset = FIRST_OFFSET;
  }

  /** Does nothing if the list would end after `maxEndOffset`. */
  private appendList(key: number, list: number[], maxEndOffset: number): void {
    const offset = this.endOffset;
    if (offset + list.length < maxEndOffset && key < this.keyCount) {
      this.offsets[key] = offset;
      this.buffer[offset] = list.length;
      this.buffer.set(list, offset + 1);
      this.endOffset += list.length + 1;
    }
  }

  /** Frees the space of deleted lists. */
  private compactBuffer(): void {
    const { buffer, offsets } = this;
    this.clear();
    this.buffer = new Float64Array(this.capacity);
    offsets.forEach((offset, key) => {
      if (offset) {
        this.appendList(key, readList(buffer, offset), this.capacity * MAX_COMPACTED_SHARE);
      }
    });
  }
}
