import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useExchanges } from '../../api/marketQueries';
import { useSectors } from '../../api/screenerQueries';
import type { Exchange } from '../../api/types';
import type { Resource } from '../../api/useResource';
import type { Option } from '../../components/Option';
import type { ListFilterName } from '../../domain/screenerFilter';
import {
  getCountryName,
  getExchangeLabel,
  getExchangeName,
  getIndustryName,
  getSectorName,
} from '../../i18n/marketNames';
import { useLanguage } from '../../stores/settingsStore';

export interface ListFilterOption extends Option {
  description?: string;
}

function createExchangeOption(exchange: Exchange, t: TFunction): ListFilterOption {
  const name = getExchangeName(exchange, t);
  const shortName = getExchangeLabel(exchange.code);
  const country = getCountryName(exchange.country, t);
  const description = name.includes(shortName) ? country : `${shortName} · ${country}`;
  return { value: exchange.code, label: name, description };
}

/** Industries are limited to `selectedSectors`, if any, because no stock could match the others. */
export function useListFilterOptions(
  name: ListFilterName,
  selectedSectors: string[],
): Resource<ListFilterOption[]> {
  const { t } = useTranslation();
  const language = useLanguage();
  const exchanges = useExchanges();
  const sectors = useSectors();

  if (name === 'exchanges') {
    const data = exchanges.data?.items.map((exchange) => createExchangeOption(exchange, t));
    return { ...exchanges, data };
  }

  const options = sectors.data?.items.flatMap((sector): ListFilterOption[] => {
    const sectorLabel = getSectorName(sector.name, t);
    if (name === 'sectors') {
      return [{ value: sector.name, label: sectorLabel }];
    }
    const isIncluded = selectedSectors.length === 0 || selectedSectors.includes(sector.name);
    return (isIncluded ? sector.industries : []).map((industry) => ({
      value: industry,
      label: getIndustryName(industry, t),
      description: sectorLabel,
    }));
  });
  const collator = new Intl.Collator(language);
  return {
    ...sectors,
    data: options?.sort((first, second) => collator.compare(first.label, second.label)),
  };
}
