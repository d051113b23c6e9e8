import { describe, expect, it } from 'vitest';

import { addDays } from './time.js';

describe('addDays', () => {
  it('crosses a leap day', () => {
    expect(addDays('2028-03-01', -2)).toBe('2028-02-28');
  });
});
