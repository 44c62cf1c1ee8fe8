import { z } from 'zod';
import { IMAGE_SIZES } from './media.rules.js';

export const mediaUrlSchema = z
  .string()
  .max(100)
  .meta({ description: 'A `url` that POST /media returned.' });

export const uploadFormSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

export const uploadResultSchema = z.object({ url: z.string() });

export const imageSizeQuerySchema = z.object({ size: z.enum(IMAGE_SIZES).default('full') });
