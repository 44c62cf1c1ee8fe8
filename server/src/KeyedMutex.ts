/** Runs callbacks that share a key one at a time, in call order. */
export class KeyedMutex {
  private readonly lastRuns = new Map<string, Promise<unknown>>();

  async runExclusively<Result>(key: string, callback: () => Promise<Result>): Promise<Result> {
    const run = (this.lastRuns.get(key) ?? Promise.resolve()).then(callback, callback);
    this.lastRuns.set(key, run);
    try {
      return await run;
    } finally {
      if (this.lastRuns.get(key) === run) {
        this.lastRuns.delete(key);
      }
    }
  }

  async waitUntilIdle(): Promise<void> {
    while (this.lastRuns.size > 0) {
      await Promise.allSettled(this.lastRuns.values());
    }
  }
}
