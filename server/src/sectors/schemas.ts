import { z } from 'zod';

const sectorSchema = z
  .object({ name: z.string(), industries: z.array(z.string()) })
  .meta({ id: 'Sector' });

export type Sector = z.infer<typeof sectorSchema>;

export const sectorListSchema = z.object({ items: z.array(sectorSchema) });
