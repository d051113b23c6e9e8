import { listBuiltInScans } from './builtInScans';

describe('listBuiltInScans', () => {
  it.each([
    ['day', 'tripleVolume'],
    ['swing', 'strongMomentum'],
    ['long', 'liquidSmallCaps'],
  ])('starts the list for the %s style with %s', (style, expectedId) => {
    expect(listBuiltInScans(style, 5)[0].id).toBe(expectedId);
  });

  it('applies the price cap to all eight scans', () => {
    const maxPrices = listBuiltInScans('swing', 10).map((scan) => scan.filter.maxPrice);

    expect(maxPrices).toEqual(new Array(8).fill(10));
  });
});
