import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../../http/ApiError.js';
import { MAX_UPLOAD_MEGAPIXELS, type ImageSize } from './media.rules.js';

const MAX_EDGE_PIXELS: Record<ImageSize, number> = { thumbnail: 480, full: 1600 };
const JPEG_QUALITY = 82;
/** sharp also reads SVG and TIFF, whose decoding cost is not bounded by their pixel count. */
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
/** A large photo takes over 100 MB to decode. */
const limitConcurrency = pLimit(2);

function throwUnreadablePhoto(): never {
  throw new ApiError(
    422,
    'unreadable_photo',
    'We couldn’t read that photo. Use a JPEG, PNG or WebP image.',
    'file',
  );
}

/** sharp writes no EXIF, XMP or IPTC data unless asked, so the location is dropped here. */
function encodeJpeg(contents: Buffer, size: ImageSize): Promise<Buffer> {
  const maxEdge = MAX_EDGE_PIXELS[size];
  // Some phone cameras write JPEGs that decode correctly with a warning.
  return sharp(contents, { failOn: 'error' })
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Reads the header only, so that an oversized image is refused before it is decoded. */
async function assertAcceptableImage(contents: Buffer): Promise<void> {
  const { format, width, height } = await sharp(contents, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhoto);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnreadablePhoto();
  }
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      422,
      'photo_too_large',
      `That photo is over ${MAX_UPLOAD_MEGAPIXELS} megapixels. Choose a smaller one.`,
      'file',
    );
  }
}

/** Re-encodes an upload as an upright JPEG without metadata, in each size. */
export async function encodePhoto(contents: Buffer): Promise<Record<ImageSize, Buffer>> {
  await assertAcceptableImage(contents);
  return limitConcurrency(async () => {
    const full = await encodeJpeg(contents, 'full').catch(throwUnreadablePhoto);
    return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
  });
}
