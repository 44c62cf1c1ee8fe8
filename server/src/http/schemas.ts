import { z } from 'zod';

export const idSchema = z.string().min(1).max(64);

export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.string().meta({ format: 'date-time' });

export const errorSchema = z
  .object({ code: z.string(), message: z.string(), field: z.string().optional() })
  .meta({ id: 'ErrorBody' });
