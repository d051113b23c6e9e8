import { isSameName, matchesQuery } from './names';

describe('isSameName', () => {
  it.each(['low float', ' Low  Float ', 'Ｌｏｗ　Ｆｌｏａｔ'])(
    'equates %j with "Low Float"',
    (name) => {
      expect(isSameName(name, 'Low Float')).toBe(true);
    },
  );

  it('distinguishes a name from its prefix', () => {
    expect(isSameName('Low', 'Low Float')).toBe(false);
  });
});

describe('matchesQuery', () => {
  it('matches a full-width substring', () => {
    expect(matchesQuery('Biotechnology', 'ＴＥＣＨ')).toBe(true);
  });
});
