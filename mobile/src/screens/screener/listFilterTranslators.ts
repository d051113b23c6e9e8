import { getExchangeLabel, getIndustryName, getSectorName } from '../../i18n/marketNames';

/** For each list filter, the function that translates one of its values. */
export const LIST_FILTER_TRANSLATORS = {
  sectors: getSectorName,
  industries: getIndustryName,
  exchanges: getExchangeLabel,
};
