import { getLinePoints } from './linePoints';

describe('getLinePoints', () => {
  it.each([
    [[0.0002, 0.0006, 0.0003], '0,100 50,0 100,75'],
    [[2, 2], '0,50 100,50'],
    [[2], '0,50 100,50'],
  ])('plots the closes %j as %s', (closes, expectedPoints) => {
    expect(getLinePoints(closes)).toBe(expectedPoints);
  });
});
