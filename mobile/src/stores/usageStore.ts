import { incrementUsage, usageCounterSchema } from '../domain/analysisQuota';
import { getLocalDate } from '../format/date';
import { createValueStore } from './persistence/createValueStore';

export const usageStore = createValueStore(
  { name: 'usage', version: 1, schema: usageCounterSchema },
  () => ({ date: getLocalDate(new Date()), used: 0 }),
);

export function countDoneAnalysis(): void {
  usageStore.update(incrementUsage(usageStore.getState(), getLocalDate(new Date())));
}
