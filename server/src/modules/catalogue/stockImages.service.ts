import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { Silhouette } from '../../db/schema/catalogue.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { KeyedMutex } from '../../KeyedMutex.js';
import type { MediaStorage } from '../../providers/media/MediaStorage.js';
import { applyPalette } from './illustration.rules.js';
import { findIllustration, insertIllustration } from './stockImages.repository.js';

export const STOCK_IMAGE_SIZES = ['thumbnail', 'full'] as const;

type StockImageSize = (typeof STOCK_IMAGE_SIZES)[number];

const MAX_DIMENSIONS: Record<StockImageSize, number> = { thumbnail: 480, full: 1000 };
const SILHOUETTES_DIRECTORY = new URL('../../../assets/silhouettes/', import.meta.url);

const renderMutex = new KeyedMutex();

/** The name is a hash of the image's source, so the contents of a URL never change. */
function createFileName(source: string | Buffer): string {
  return `${hash('sha256', source).slice(0, 20)}.webp`;
}

function getStorageKey(fileName: string, size: StockImageSize): string {
  return `stock-${size}-${fileName}`;
}

function encodeImage(source: Buffer, size: StockImageSize): Promise<Buffer> {
  return sharp(source)
    .autoOrient()
    .resize(MAX_DIMENSIONS[size], MAX_DIMENSIONS[size], { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 90, effort: 2, smartSubsample: true })
    .toBuffer();
}

/** Allows the illustration to be rendered on its first request. Returns its file name. */
export function registerIllustration(
  db: Database,
  silhouette: Silhouette,
  palette: string[],
): string {
  const fileName = createFileName([silhouette, ...palette].join());
  insertIllustration(db, { fileName, silhouette, palette });
  return fileName;
}

/** Stores `photo` in every size. Returns its file name. */
export async function storeStockPhoto(mediaStorage: MediaStorage, photo: Buffer): Promise<string> {
  const fileName = createFileName(photo);
  for (const size of STOCK_IMAGE_SIZES) {
    await mediaStorage.writeFile(getStorageKey(fileName, size), await encodeImage(photo, size));
  }
  return fileName;
}

async function renderIllustration(
  { db, providers }: AppContext,
  fileName: string,
  size: StockImageSize,
): Promise<Buffer> {
  const illustration = findIllustration(db, fileName);
  if (!illustration) {
    throw createNotFoundError('image');
  }
  const templateUrl = new URL(`${illustration.silhouette}.svg`, SILHOUETTES_DIRECTORY);
  const svg = applyPalette(await readFile(templateUrl, 'utf8'), illustration.palette);
  const image = await encodeImage(Buffer.from(svg), size);
  await providers.mediaStorage.writeFile(getStorageKey(fileName, size), image);
  return image;
}

export async function readStockImage(
  context: AppContext,
  fileName: string,
  size: StockImageSize,
): Promise<Buffer> {
  const { mediaStorage } = context.providers;
  const key = getStorageKey(fileName, size);
  // The second read lets concurrent first requests share one render.
  const renderOnce = async (): Promise<Buffer> =>
    (await mediaStorage.readFile(key)) ?? renderIllustration(context, fileName, size);
  return (await mediaStorage.readFile(key)) ?? renderMutex.runExclusively(key, renderOnce);
}
