import { z } from 'zod';

const exchangeSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    market: z.string().describe('Suffix of the symbols listed on the exchange'),
    country: z.string().describe('ISO 3166-1 alpha-2'),
    currency: z.string(),
    timeZone: z.string().describe('IANA name'),
    openTime: z.string().describe('Local HH:MM of a regular session'),
    closeTime: z.string().describe('Local HH:MM of a regular session'),
    isOpen: z.boolean(),
    latestSessionDate: z.iso.date().nullable().describe('Null when no data is loaded'),
  })
  .meta({ id: 'Exchange' });

export type ExchangeStatus = z.infer<typeof exchangeSchema>;

export const exchangeListSchema = z.object({ items: z.array(exchangeSchema) });
