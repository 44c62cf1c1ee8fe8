import type { MediaStorage } from '../../src/providers/media/MediaStorage.js';

type Renderer = () => Promise<Buffer>;

/** Holds files in memory until `flushFiles`, so a file that is deleted first is never rendered or written. */
export class DeferredMediaStorage implements MediaStorage {
  private readonly files = new Map<string, Buffer>();
  private readonly renderers = new WeakMap<Buffer, Renderer>();

  /** Contents for `writeFile` that are replaced by the result of `renderFile` when they are read. */
  createPlaceholder(renderFile: Renderer): Buffer {
    const placeholder = Buffer.alloc(0);
    this.renderers.set(placeholder, renderFile);
    return placeholder;
  }

  async writeFile(key: string, contents: Buffer): Promise<void> {
    this.files.set(key, contents);
  }

  async readFile(key: string): Promise<Buffer | undefined> {
    const contents = this.files.get(key);
    return contents && this.resolveContents(contents);
  }

  async deleteFile(key: string): Promise<void> {
    this.files.delete(key);
  }

  async flushFiles(destination: MediaStorage): Promise<void> {
    await Promise.all(
      [...this.files].map(async ([key, contents]) =>
        destination.writeFile(key, await this.resolveContents(contents)),
      ),
    );
  }

  private async resolveContents(contents: Buffer): Promise<Buffer> {
    return this.renderers.get(contents)?.() ?? contents;
  }
}
