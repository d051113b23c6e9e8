import { z } from 'zod';

export const consensusSchema = z
  .object({
    consensus: z
      .enum(['strongBuy', 'buy', 'hold', 'sell', 'strongSell'])
      .nullable()
      .describe('Null when no analyst covers the stock'),
    analystCount: z.int(),
    targetPrice: z.number().nullable().describe('In the listing currency'),
  })
  .meta({ id: 'Consensus' });

export type Consensus = z.infer<typeof consensusSchema>;
