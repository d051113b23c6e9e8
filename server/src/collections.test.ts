import { describe, expect, it } from 'vitest';

import { splitIntoBatches } from './collections.js';

describe('splitIntoBatches', () => {
  it('puts the remainder in a shorter last batch', () => {
    expect(splitIntoBatches([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
  });

  it('returns no batch for an empty list', () => {
    expect(splitIntoBatches([], 2)).toEqual([]);
  });
});
