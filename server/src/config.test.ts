import { describe, expect, it } from 'vitest';

import { httpConfigSchema, parseConfig, processConfigSchema } from './config.js';

describe('parseConfig', () => {
  it('names a missing variable', () => {
    expect(() => parseConfig(processConfigSchema, {})).toThrow('DATABASE_URL: is not set');
  });

  it('applies the default to an empty variable', () => {
    expect(parseConfig(httpConfigSchema, { PORT: '' }).PORT).toBe(4000);
  });

  it('omits the value of an invalid variable from the error', () => {
    const environment = { DATABASE_URL: 'mysql://user:secret@localhost/market' };

    expect(() => parseConfig(processConfigSchema, environment)).toThrow(
      /^Invalid configuration:\n {2}DATABASE_URL: Invalid URL$/,
    );
  });
});
