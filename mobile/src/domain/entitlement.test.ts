import { getActivePlan } from './entitlement';

const NOW = new Date('2026-07-10T12:00:00Z');

describe('getActivePlan', () => {
  it.each([
    ['none', null, 'none'],
    ['lifetime', null, 'lifetime'],
    ['weekly', '2026-07-10T12:00:01Z', 'weekly'],
    ['weekly', '2026-07-10T12:00:00Z', 'none'],
    ['weekly', null, 'none'],
  ])('maps plan %s with expiresAt %s to %s', (plan, expiresAt, expectedPlan) => {
    expect(getActivePlan({ plan, expiresAt }, NOW)).toBe(expectedPlan);
  });
});
