import { createFilter } from './screenerFilter';
import { createForm, validateForm } from './screenerForm';

function validateFields(fields) {
  return validateForm({ ...createForm(), ...fields });
}

describe('validateForm', () => {
  it('reports a form without any filter as empty', () => {
    expect(validateFields({ minPrice: ' ' })).toEqual({ status: 'empty' });
  });

  it('counts 0 as a filter', () => {
    expect(validateFields({ minChangePct: '0' })).toMatchObject({ filter: { minChangePct: 0 } });
  });

  it('accepts equal bounds', () => {
    expect(validateFields({ minPrice: '2', maxPrice: '2' }).status).toBe('valid');
  });

  it('accepts a negative change', () => {
    expect(validateFields({ maxChangePct: '-10' })).toMatchObject({
      filter: { maxChangePct: -10 },
    });
  });

  it.each([
    [{ minPrice: '5', maxPrice: '2' }, { minPrice: 'minAboveMax' }],
    [{ minRsi: '70', maxRsi: '30' }, { minRsi: 'minAboveMax' }],
    [{ minPrice: '-1' }, { minPrice: 'negative' }],
    [{ minVolume: '10.5' }, { minVolume: 'notInteger' }],
    [{ maxRsi: '101' }, { maxRsi: 'notPercent' }],
    [{ maxPrice: '1,250' }, { maxPrice: 'ambiguousSeparator' }],
  ])('rejects %j with %j', (fields, expectedErrors) => {
    expect(validateFields(fields)).toEqual({ status: 'invalid', errors: expectedErrors });
  });

  it('returns the filter from which the form was created', () => {
    const filter = createFilter({
      minPrice: 0.0004,
      maxPrice: 1250,
      minVolume: 1250,
      capTiers: ['nano'],
    });

    expect(validateForm(createForm(filter))).toEqual({ status: 'valid', filter });
  });
});
