import { describe, expect, it } from 'vitest';

import { ProviderError } from '../../providers/provider-error.js';
import { getRetryDelayMs } from './retry-policy.js';

describe('getRetryDelayMs', () => {
  it.each([
    [1, 60_000],
    [2, 240_000],
    [3, 960_000],
    [4, 3_600_000],
    [1000, 3_600_000],
  ])('after %i failures waits %i ms', (failureCount, expectedDelayMs) => {
    expect(getRetryDelayMs(new Error('Connection lost'), failureCount)).toBe(expectedDelayMs);
  });

  it.each(['forbidden', 'notFound', 'invalidRequest'] as const)('does not retry %s', (kind) => {
    expect(getRetryDelayMs(new ProviderError(kind, 'Failed'), 1)).toBeNull();
  });

  it('stops retrying an invalid response after the fourth failure', () => {
    expect(getRetryDelayMs(new ProviderError('invalidResponse', 'Failed'), 4)).toBeNull();
  });

  it('waits for as long as the error asks', () => {
    expect(getRetryDelayMs(new ProviderError('quotaExceeded', 'Failed', 900), 1)).toBe(900_000);
  });
});
