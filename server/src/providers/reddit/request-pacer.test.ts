import { describe, expect, it } from 'vitest';

import { FakeClock } from '../../../test/fake-clock.js';
import { RequestPacer } from './request-pacer.js';

function createPacer(status, headers) {
  const clock = new FakeClock('2026-07-10T21:00:00Z');
  const pacer = new RequestPacer(clock);
  pacer.recordResponse({ status, headers: new Headers(headers) });
  return { pacer, clock };
}

describe('RequestPacer', () => {
  it('divides the remaining time by the remaining requests', () => {
    const { pacer } = createPacer(200, {
      'x-ratelimit-remaining': '200.0',
      'x-ratelimit-reset': '300',
    });

    expect(pacer.getDelayMs()).toBe(1500);
  });

  it('adds no delay after a response without rate-limit headers', () => {
    expect(createPacer(500, {}).pacer.getDelayMs()).toBe(0);
  });

  it.each([
    [200, { 'x-ratelimit-remaining': '0.0', 'x-ratelimit-reset': '120' }, 120],
    [429, { 'retry-after': '45' }, 45],
    [429, {}, 60],
  ])('rejects a request after status %i with %j', (status, headers, retryAfterSeconds) => {
    const { pacer } = createPacer(status, headers);

    expect(() => pacer.getDelayMs()).toThrow(
      expect.objectContaining({ kind: 'rateLimited', retryAfterSeconds }),
    );
  });

  it('allows a request once the window has reset', () => {
    const { pacer, clock } = createPacer(429, { 'retry-after': '45' });

    clock.setTime('2026-07-10T21:00:45Z');

    expect(pacer.getDelayMs()).toBe(0);
  });
});
