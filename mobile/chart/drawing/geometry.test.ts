import { findTouchedPart } from './geometry';

describe('findTouchedPart', () => {
  it.each([
    ['trendLine', 100, 122, 'start'],
    ['trendLine', 322, 200, 'end'],
    ['trendLine', 323, 200, null],
    ['trendLine', 200, 170, 'body'],
    ['trendLine', 280, 110, null],
    ['rectangle', 280, 110, 'body'],
    ['fibonacci', 200, 230, null],
    ['horizontalLine', 5, 220, 'body'],
    ['horizontalLine', 100, 100, null],
  ])('on a %s, a touch at (%i, %i) finds %s', (tool, x, y, expectedPart) => {
    const shape = { tool, start: { x: 100, y: 100 }, end: { x: 300, y: 200 } };

    expect(findTouchedPart(shape, { x, y })).toBe(expectedPart);
  });
});
