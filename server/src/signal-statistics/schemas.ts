import { z } from 'zod';

export const signalStatisticsSchema = z
  .object({
    sampleCount: z.number().describe("Past windows with the stock's current readings"),
    gainRate: z.number().describe('Share of them with a higher close 5 sessions later, 0 to 1'),
    baselineGainRate: z.number().describe("The same share over all of the country's windows"),
    medianReturnPct: z.number(),
  })
  .meta({ id: 'SignalStatistics' });

export type SignalStatistics = z.infer<typeof signalStatisticsSchema>;
