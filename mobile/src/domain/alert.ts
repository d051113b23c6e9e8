import { z } from 'zod';

export const ALERT_TYPES = [
  'volumeSurge',
  'newHigh',
  'newLow',
  'priceAbove',
  'priceBelow',
] as const;

export type AlertType = (typeof ALERT_TYPES)[number];
export type PriceAlertType = Extract<AlertType, 'priceAbove' | 'priceBelow'>;

export const alertSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  type: z.enum(ALERT_TYPES),
  /** In `currency`. Null unless `type` is a price alert. */
  threshold: z.number().positive().nullable(),
  currency: z.string(),
  /** The session whose price scale `threshold` uses. A later split rescales it. */
  thresholdDate: z.iso.date(),
  enabled: z.boolean(),
  lastFiredAt: z.iso.datetime().nullable(),
  lastFiredSessionDate: z.iso.date().nullable(),
  lastCheckedAt: z.iso.datetime().nullable(),
});

export type Alert = z.infer<typeof alertSchema>;

export function isPriceAlertType(type: AlertType): type is PriceAlertType {
  return type === 'priceAbove' || type === 'priceBelow';
}
