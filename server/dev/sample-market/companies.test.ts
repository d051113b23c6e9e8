import { describe, expect, it } from 'vitest';

import { EXCHANGES } from '../../src/exchanges/exchanges.js';
import { generateCompanies } from './companies.js';

const companies = [...generateCompanies(1000).values()];
const listings = companies.map(({ listing }) => listing);

describe('generateCompanies', () => {
  it.each([1, 5, 100_000])('generates %i distinct symbols', (count) => {
    expect(generateCompanies(count).size).toBe(count);
  });

  it('keeps the first companies when the count grows', () => {
    expect([...generateCompanies(50).values()]).toEqual(companies.slice(0, 50));
  });

  it('lists a company on every exchange', () => {
    const exchangeCodes = new Set(listings.map(({ exchange }) => exchange));

    expect(exchangeCodes).toEqual(new Set(EXCHANGES.map(({ code }) => code)));
  });

  it('lists three in four companies in the US', () => {
    expect(companies.filter(({ market }) => market === 'US')).toHaveLength(750);
  });

  it('prices London in pence', () => {
    expect(listings.find(({ exchange }) => exchange === 'LSE').currency).toBe('GBX');
  });
});
