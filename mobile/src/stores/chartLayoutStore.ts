import { z } from 'zod';

import { chartLayoutSchema, PRESET_INDICATORS } from '../domain/chartLayout';
import { createValueStore } from './persistence/createValueStore';

const chartLayoutsSchema = z.object({
  layout: chartLayoutSchema,
  savedLayout: chartLayoutSchema.nullable(),
});

/** `layout` applies to every stock. `savedLayout` is the user's own entry in the layout picker. */
export const chartLayoutStore = createValueStore<z.infer<typeof chartLayoutsSchema>>(
  { name: 'chartLayout', version: 1, schema: chartLayoutsSchema },
  () => ({
    layout: { chartType: 'candles', indicators: PRESET_INDICATORS.priceAndVolume },
    savedLayout: null,
  }),
);
