import { isInQuietHours } from './quietHours';

describe('isInQuietHours', () => {
  it.each([
    ['22:00', '07:00', '22:00', true],
    ['22:00', '07:00', '23:30', true],
    ['22:00', '07:00', '06:59', true],
    ['22:00', '07:00', '07:00', false],
    ['09:00', '17:00', '12:00', true],
    ['09:00', '17:00', '20:00', false],
    [null, null, '23:30', false],
  ])('evaluates %s to %s at %s as %s', (quietStart, quietEnd, clockTime, expectedResult) => {
    expect(isInQuietHours({ quietStart, quietEnd }, clockTime)).toBe(expectedResult);
  });
});
