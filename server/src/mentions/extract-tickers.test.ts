import { describe, expect, it } from 'vitest';

import { extractTickers } from './extract-tickers.js';

const KNOWN_TICKERS = new Set(
  'A ALL AMC ARE BB BRK-B CEO D DD DDS DON F GO HUGE IT JOE KULR MARK NOW ON PLUG RE SNDL TSLA V YOLO'.split(
    ' ',
  ),
);

const extract = (text) => extractTickers(text, KNOWN_TICKERS);

describe('extractTickers', () => {
  it.each([
    'SNDL',
    '$sndl',
    '#SNDL',
    '**SNDL**',
    "SNDL's chart",
    'thoughts on sndl',
    '🚀SNDL🚀',
    '我买了SNDL',
  ])('finds a ticker that is not a word in %j', (text) => {
    expect(extract(text)).toEqual(['SNDL']);
  });

  it('returns each ticker once, in order of first mention', () => {
    expect(extract('TSLA or SNDL? I prefer $TSLA')).toEqual(['TSLA', 'SNDL']);
  });

  it('ignores a symbol that is not known', () => {
    expect(extract('$ZZZZ costs $5')).toEqual([]);
  });

  it('ignores the words of an upper-case sentence', () => {
    expect(extract('WE ARE ALL IN ON SNDL, GO GO GO')).toEqual(['SNDL']);
  });

  it.each(['HUGE news today', 'buy it NOW or never'])('ignores the emphasis in %j', (text) => {
    expect(extract(text)).toEqual([]);
  });

  it.each(['my DD on the CEO', 'two good DDs', 'a YOLO trade'])(
    'ignores the jargon in %j',
    (text) => {
      expect(extract(text)).toEqual([]);
    },
  );

  it.each(["we’RE done, DON'T buy", 'a P&D'])('ignores the word fragments in %j', (text) => {
    expect(extract(text)).toEqual([]);
  });

  it.each(['look at $dd', 'DuPont (NYSE: DD)'])(
    'accepts jargon marked as a symbol in %j',
    (text) => {
      expect(extract(text)).toEqual(['DD']);
    },
  );

  it.each([
    ['MARK is running', ['MARK']],
    ['you can MARK my words', []],
    ['bought plug yesterday', ['PLUG']],
    ['they pulled the plug', []],
    ['I have F calls', ['F']],
    ['press F for me', []],
    ['still have amc', ['AMC']],
    ['Joe is right', []],
  ])('decides by context in %j', (text, expectedTickers) => {
    expect(extract(text)).toEqual(expectedTickers);
  });

  it.each(['tsla, bb', 'tsla and bb', 'TSLA/bb'])(
    'accepts an ambiguous ticker in the list %j',
    (text) => {
      expect(extract(text)).toEqual(['TSLA', 'BB']);
    },
  );

  it.each(['BRK.B', '$brk-b'])('returns the known spelling of the share class %j', (text) => {
    expect(extract(text)).toEqual(['BRK-B']);
  });

  it.each(['TSX: BB', 'BB.TO', 'KULR.V', 'CSE:$SNDL, and SNDL is cheap'])(
    'ignores the foreign listing %j',
    (text) => {
      expect(extract(text)).toEqual([]);
    },
  );

  it('accepts a dual listing that names its US exchange', () => {
    expect(extract('(TSX: BB) (NYSE: BB)')).toEqual(['BB']);
  });

  it.each(['https://news.example/quote/SNDL?s=TSLA', 'see sndl.com', 'join r/SNDL'])(
    'ignores the link %j',
    (text) => {
      expect(extract(text)).toEqual([]);
    },
  );

  it('reads the label of a Markdown link', () => {
    expect(extract('[SNDL filing](https://news.example/TSLA)')).toEqual(['SNDL']);
  });

  it('ignores the first word of a company name', () => {
    expect(extract('BB Capital led the round')).toEqual([]);
  });
});
