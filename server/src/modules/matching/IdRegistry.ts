/**
 * Numbers ids from zero, so that caches can hold small integers. An index is valid only within this
 * process. Register only stored ids, because each is kept until the process ends.
 */
export class IdRegistry {
  private readonly ids: string[] = [];
  private readonly indexesById = new Map<string, number>();

  getIndex(id: string): number {
    let index = this.indexesById.get(id);
    if (index === undefined) {
      index = this.ids.push(id) - 1;
      this.indexesById.set(id, index);
    }
    return index;
  }

  getId(index: number): string {
    return this.ids[index] as string;
  }
}
