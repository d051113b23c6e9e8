import type { MarketHoliday } from '../../src/providers/market-data-provider.js';
import { addDays, getWeekday } from '../../src/time.js';

const [SUNDAY, MONDAY, THURSDAY, SATURDAY] = [0, 1, 4, 6];
const US_EARLY_CLOSE_TIME = '13:00';

/** Returns the first `weekday` on or after `date`. */
function findWeekday(date: string, weekday: number): string {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** Easter is the Sunday after the paschal full moon. The formula holds from 1900 to 2199. */
function getGoodFriday(year: number): string {
  const moonAge = (19 * (year % 19) + 24) % 30;
  const fullMoonDate = addDays(`${year}-03-21`, moonAge >= 28 ? moonAge - 1 : moonAge);
  return addDays(findWeekday(addDays(fullMoonDate, 1), SUNDAY), -2);
}

/** Moves a Saturday to Friday and a Sunday to Monday. */
function getObservedDate(date: string): string {
  const weekday = getWeekday(date);
  if (weekday === SATURDAY) {
    return addDays(date, -1);
  }
  return weekday === SUNDAY ? addDays(date, 1) : date;
}

function listUsHolidays(year: number): MarketHoliday[] {
  const thanksgivingDate = findWeekday(`${year}-11-22`, THURSDAY);
  const closedDates = [
    ...['01-01', '06-19', '07-04', '12-25'].map((day) => getObservedDate(`${year}-${day}`)),
    ...['01-15', '02-15', '05-25', '09-01'].map((day) => findWeekday(`${year}-${day}`, MONDAY)),
    getGoodFriday(year),
    thanksgivingDate,
  ].filter((date) => date >= `${year}-01-01`);
  const earlyCloseDates = [`${year}-07-03`, addDays(thanksgivingDate, 1), `${year}-12-24`].filter(
    (date) => !closedDates.includes(date) && ![SATURDAY, SUNDAY].includes(getWeekday(date)),
  );
  return [
    ...closedDates.map((date) => ({ date, earlyCloseTime: null })),
    ...earlyCloseDates.map((date) => ({ date, earlyCloseTime: US_EARLY_CLOSE_TIME })),
  ];
}

/** The US follows the NYSE's rules. Every other sample market closes on two fixed dates. */
export function listHolidays(market: string, year: number): MarketHoliday[] {
  if (market === 'US') {
    return listUsHolidays(year);
  }
  return [`${year}-01-01`, `${year}-12-25`].map((date) => ({ date, earlyCloseTime: null }));
}
