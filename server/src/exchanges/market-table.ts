/** Local `HH:MM` times: the start is included and the end is not. */
type TimeRange = `${string}-${string}`;

type MarketRow = [
  code: string,
  name: string,
  country: string,
  currency: string,
  timeZone: string,
  hours: TimeRange,
  lunchBreak?: TimeRange,
];

/** Regular hours only. Holidays and half days come from the provider. */
export const MARKET_ROWS: MarketRow[] = [
  // Americas
  ['US', 'United States', 'US', 'USD', 'America/New_York', '09:30-16:00'],
  ['TO', 'Toronto', 'CA', 'CAD', 'America/Toronto', '09:30-16:00'],
  ['V', 'TSX Venture', 'CA', 'CAD', 'America/Toronto', '09:30-16:00'],
  ['NEO', 'Cboe Canada', 'CA', 'CAD', 'America/Toronto', '09:30-16:00'],
  ['MX', 'Mexico', 'MX', 'MXN', 'America/Mexico_City', '08:30-15:00'],
  ['SA', 'B3 São Paulo', 'BR', 'BRL', 'America/Sao_Paulo', '10:00-17:00'],
  ['BA', 'Buenos Aires', 'AR', 'ARS', 'America/Argentina/Buenos_Aires', '10:30-17:00'],
  ['SN', 'Santiago', 'CL', 'CLP', 'America/Santiago', '09:30-16:00'],
  ['LIM', 'Lima', 'PE', 'PEN', 'America/Lima', '09:00-16:00'],
  // Europe
  ['LSE', 'London', 'GB', 'GBP', 'Europe/London', '08:00-16:30'],
  ['IR', 'Euronext Dublin', 'IE', 'EUR', 'Europe/Dublin', '08:00-16:30'],
  ['PA', 'Euronext Paris', 'FR', 'EUR', 'Europe/Paris', '09:00-17:30'],
  ['AS', 'Euronext Amsterdam', 'NL', 'EUR', 'Europe/Amsterdam', '09:00-17:30'],
  ['BR', 'Euronext Brussels', 'BE', 'EUR', 'Europe/Brussels', '09:00-17:30'],
  ['LS', 'Euronext Lisbon', 'PT', 'EUR', 'Europe/Lisbon', '08:00-16:30'],
  ['LU', 'Luxembourg', 'LU', 'EUR', 'Europe/Luxembourg', '09:00-17:40'],
  ['XETRA', 'Xetra', 'DE', 'EUR', 'Europe/Berlin', '09:00-17:30'],
  ['F', 'Frankfurt', 'DE', 'EUR', 'Europe/Berlin', '08:00-22:00'],
  ['STU', 'Stuttgart', 'DE', 'EUR', 'Europe/Berlin', '08:00-22:00'],
  ['MU', 'Munich', 'DE', 'EUR', 'Europe/Berlin', '08:00-22:00'],
  ['DU', 'Düsseldorf', 'DE', 'EUR', 'Europe/Berlin', '08:00-22:00'],
  ['HM', 'Hamburg', 'DE', 'EUR', 'Europe/Berlin', '08:00-22:00'],
  ['HA', 'Hanover', 'DE', 'EUR', 'Europe/Berlin', '08:00-22:00'],
  ['SW', 'SIX Swiss', 'CH', 'CHF', 'Europe/Zurich', '09:00-17:30'],
  ['VI', 'Vienna', 'AT', 'EUR', 'Europe/Vienna', '09:00-17:30'],
  ['MC', 'Madrid', 'ES', 'EUR', 'Europe/Madrid', '09:00-17:30'],
  ['ST', 'Stockholm', 'SE', 'SEK', 'Europe/Stockholm', '09:00-17:30'],
  ['OL', 'Oslo', 'NO', 'NOK', 'Europe/Oslo', '09:00-16:20'],
  ['CO', 'Copenhagen', 'DK', 'DKK', 'Europe/Copenhagen', '09:00-17:00'],
  ['HE', 'Helsinki', 'FI', 'EUR', 'Europe/Helsinki', '10:00-18:30'],
  ['WAR', 'Warsaw', 'PL', 'PLN', 'Europe/Warsaw', '09:00-17:00'],
  ['PR', 'Prague', 'CZ', 'CZK', 'Europe/Prague', '09:00-16:20'],
  ['BUD', 'Budapest', 'HU', 'HUF', 'Europe/Budapest', '09:00-17:00'],
  ['RO', 'Bucharest', 'RO', 'RON', 'Europe/Bucharest', '10:00-17:45'],
  ['ZSE', 'Zagreb', 'HR', 'EUR', 'Europe/Zagreb', '09:30-16:00'],
  ['AT', 'Athens', 'GR', 'EUR', 'Europe/Athens', '10:30-17:20'],
  // Asia and Oceania
  ['AU', 'ASX', 'AU', 'AUD', 'Australia/Sydney', '10:00-16:00'],
  ['HK', 'Hong Kong', 'HK', 'HKD', 'Asia/Hong_Kong', '09:30-16:00', '12:00-13:00'],
  ['SHG', 'Shanghai', 'CN', 'CNY', 'Asia/Shanghai', '09:30-15:00', '11:30-13:00'],
  ['SHE', 'Shenzhen', 'CN', 'CNY', 'Asia/Shanghai', '09:30-15:00', '11:30-13:00'],
  ['TW', 'Taiwan', 'TW', 'TWD', 'Asia/Taipei', '09:00-13:30'],
  ['TWO', 'Taipei Exchange', 'TW', 'TWD', 'Asia/Taipei', '09:00-13:30'],
  ['KO', 'KOSPI', 'KR', 'KRW', 'Asia/Seoul', '09:00-15:30'],
  ['KQ', 'KOSDAQ', 'KR', 'KRW', 'Asia/Seoul', '09:00-15:30'],
  ['KLSE', 'Bursa Malaysia', 'MY', 'MYR', 'Asia/Kuala_Lumpur', '09:00-17:00', '12:30-14:30'],
  ['JK', 'Indonesia', 'ID', 'IDR', 'Asia/Jakarta', '09:00-16:00', '12:00-13:30'],
  ['BK', 'Thailand', 'TH', 'THB', 'Asia/Bangkok', '10:00-16:30', '12:30-14:00'],
  ['VN', 'Vietnam', 'VN', 'VND', 'Asia/Ho_Chi_Minh', '09:00-14:45', '11:30-13:00'],
  ['PSE', 'Philippines', 'PH', 'PHP', 'Asia/Manila', '09:30-15:00', '12:00-13:00'],
  ['KAR', 'Pakistan', 'PK', 'PKR', 'Asia/Karachi', '09:30-15:30'],
  ['CM', 'Colombo', 'LK', 'LKR', 'Asia/Colombo', '09:30-14:30'],
  // Africa
  ['JSE', 'Johannesburg', 'ZA', 'ZAR', 'Africa/Johannesburg', '09:00-17:00'],
  ['EGX', 'Egypt', 'EG', 'EGP', 'Africa/Cairo', '10:00-14:30'],
  ['BC', 'Casablanca', 'MA', 'MAD', 'Africa/Casablanca', '09:30-15:30'],
  ['XNSA', 'Nigeria', 'NG', 'NGN', 'Africa/Lagos', '09:30-14:30'],
  ['GSE', 'Ghana', 'GH', 'GHS', 'Africa/Accra', '10:00-15:00'],
  ['XNAI', 'Nairobi', 'KE', 'KES', 'Africa/Nairobi', '09:30-15:00'],
  ['DSE', 'Dar es Salaam', 'TZ', 'TZS', 'Africa/Dar_es_Salaam', '10:00-16:00'],
  ['USE', 'Uganda', 'UG', 'UGX', 'Africa/Kampala', '09:30-15:00'],
  ['RSE', 'Rwanda', 'RW', 'RWF', 'Africa/Kigali', '09:00-12:00'],
  ['SEM', 'Mauritius', 'MU', 'MUR', 'Indian/Mauritius', '10:00-14:30'],
  ['XBOT', 'Botswana', 'BW', 'BWP', 'Africa/Gaborone', '10:00-14:00'],
  ['LUSE', 'Lusaka', 'ZM', 'ZMW', 'Africa/Lusaka', '11:00-14:00'],
  ['MSE', 'Malawi', 'MW', 'MWK', 'Africa/Blantyre', '09:30-14:30'],
  ['XZIM', 'Zimbabwe', 'ZW', 'ZWG', 'Africa/Harare', '09:30-13:00'],
  ['VFEX', 'Victoria Falls', 'ZW', 'USD', 'Africa/Harare', '09:30-13:00'],
];

/** The markets with several venues. Any other market is one exchange with the market's code. */
export const VENUES_BY_MARKET: Record<string, { code: string; name: string }[]> = {
  US: [
    { code: 'NASDAQ', name: 'Nasdaq' },
    { code: 'NYSE', name: 'NYSE' },
    { code: 'AMEX', name: 'NYSE American' },
    { code: 'OTCQX', name: 'OTCQX' },
    { code: 'OTCQB', name: 'OTCQB' },
    { code: 'PINK', name: 'OTCID / Pink' },
    { code: 'GREY', name: 'Grey Market' },
    { code: 'OTC', name: 'Other OTC' },
  ],
};

export const OTC_EXCHANGE_CODES = ['OTCQX', 'OTCQB', 'PINK', 'GREY', 'OTC'];

/** Weekdays as `Date.getUTCDay` numbers them: 0 is Sunday. */
export const DEFAULT_TRADING_WEEKDAYS = [1, 2, 3, 4, 5];
export const TRADING_WEEKDAYS_BY_MARKET: Record<string, number[]> = { EGX: [0, 1, 2, 3, 4] };
