import { basename } from 'node:path';
import sharp, { type Region } from 'sharp';
import { readStockImage } from '../../src/modules/catalogue/stockImages.service.js';
import { createUpload } from '../../src/modules/media/uploads.service.js';
import type { DemoContext } from './demoContext.js';

const SCENE = { width: 1100, height: 1100, channels: 4 } as const;
const WALL_COLOUR = '#DDE1E3';
const FLOOR = { ...SCENE, height: 430, background: '#C7AB88' };
const PHOTO_WIDTH = 560;

const VIEW_REGIONS = {
  side: { left: 0, top: 0, width: SCENE.width, height: SCENE.height },
  heel: { left: 80, top: 440, width: 400, height: 400 },
  midsole: { left: 350, top: 480, width: 360, height: 360 },
  toe: { left: 630, top: 460, width: 400, height: 400 },
} satisfies Record<string, Region>;

export type PhotoView = keyof typeof VIEW_REGIONS;

/** The shoe's illustration, standing on a floor in front of a wall. */
async function renderScene(context: DemoContext, stockImageUrl: string): Promise<Buffer> {
  const illustration = await readStockImage(context, basename(stockImageUrl), 'full');
  return sharp({ create: { ...SCENE, background: WALL_COLOUR } })
    .composite([{ input: { create: FLOOR }, gravity: 'south' }, { input: illustration }])
    .raw()
    .toBuffer();
}

/** Uploads one photo of the shoe for each of `views`, and returns their URLs. */
export async function uploadShoePhotos(
  context: DemoContext,
  ownerId: string,
  { stockImageUrl }: { stockImageUrl: string },
  views: PhotoView[],
): Promise<string[]> {
  const scene =
    context.photoScenes.get(stockImageUrl) ?? (await renderScene(context, stockImageUrl));
  context.photoScenes.set(stockImageUrl, scene);
  return Promise.all(
    views.map(async view => {
      const photo = await sharp(scene, { raw: SCENE })
        .extract(VIEW_REGIONS[view])
        .resize(PHOTO_WIDTH)
        .jpeg({ quality: 95 })
        .toBuffer();
      return (await createUpload(context, ownerId, photo)).url;
    }),
  );
}
