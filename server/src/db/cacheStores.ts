/** Holds the values of one cached query. A store may drop any value to bound its memory. */
export interface CacheStore<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): void;
  delete(key: Key): void;
  clear(): void;
}

/** Empties itself when it is full. */
export class BoundedMap<Key, Value> extends Map<Key, Value> {
  constructor(private readonly maxEntryCount: number) {
    super();
  }

  override set(key: Key, value: Value): this {
    if (this.size >= this.maxEntryCount) {
      this.clear();
    }
    return super.set(key, value);
  }
}
