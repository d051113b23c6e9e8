import { createTimeScale } from './timeScale';

const timeScale = createTimeScale([100, 110, 140].map((timestamp) => ({ timestamp })));

describe.each([
  ['on a bar', 110, 1],
  ['between two bars', 125, 1.5],
  ['before the first bar', 60, -2],
  ['after the last bar', 160, 3],
])('a time %s', (_, timestamp, index) => {
  it(`converts to index ${index}`, () => {
    expect(timeScale.getIndex(timestamp)).toBe(index);
  });

  it('converts back from its index', () => {
    expect(timeScale.getTimestamp(index)).toBe(timestamp);
  });
});
