import { randomUUID } from 'expo-crypto';

import type { Alert } from '../src/domain/alert';

export function buildAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: randomUUID(),
    symbol: 'VRDQ.US',
    type: 'volumeSurge',
    threshold: null,
    currency: 'USD',
    thresholdDate: '2026-07-09',
    enabled: true,
    lastFiredAt: null,
    lastFiredSessionDate: null,
    lastCheckedAt: null,
    ...fields,
  };
}
