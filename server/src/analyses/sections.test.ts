import { describe, expect, it } from 'vitest';

import { buildChartReading } from '../../test/vision/builders.js';
import { buildSections } from './sections.js';

const { sections } = buildChartReading();

function buildOverviewBody(overview, droppedLevels, language = 'en') {
  return buildSections({ ...sections, overview }, language, droppedLevels)[0].body;
}

describe('buildSections', () => {
  it('returns the 8 sections in order', () => {
    expect(buildSections(sections, 'en', []).map(({ title }) => title)).toEqual([
      'Overview',
      'Volume',
      'Price swings',
      'Market phase',
      'Patterns',
      'Indicators',
      'Momentum',
      'Levels and breakouts',
    ]);
  });

  it.each([
    ['zh-Hans', '概览'],
    ['zh-Hant', '概覽'],
    ['ja', '概要'],
  ])('titles a section in %s', (language, expectedTitle) => {
    expect(buildSections(sections, language, [])[0].title).toBe(expectedTitle);
  });

  it.each([
    ['en', 'Price rose. Resistance is at $1,200.50. It held.', 'Price rose. It held.'],
    ['ja', '株価は上昇。抵抗線は１２００．５円です。', '株価は上昇。'],
  ])('removes the sentence in %s that cites a dropped level', (language, text, expectedBody) => {
    expect(buildOverviewBody(text, [1200.5], language)).toBe(expectedBody);
  });

  it.each(['Price rose 15%.', 'Support is at 1.15.'])('keeps "%s" when 15 is dropped', (text) => {
    expect(buildOverviewBody(text, [15])).toBe(text);
  });

  it('explains a section whose only sentence was removed', () => {
    expect(buildOverviewBody('Resistance is at 15.', [15])).toContain('could not be checked');
  });
});
