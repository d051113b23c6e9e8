import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useExchanges } from '../../api/marketQueries';
import { Chip } from '../../components/Chip';
import { Collapsible } from '../../components/Collapsible';
import { ResourceContent } from '../../components/ResourceContent';
import { RowGroup } from '../../components/RowGroup';
import { getCountryName } from '../../i18n/marketNames';
import { useLanguage } from '../../stores/settingsStore';

interface CountryPickerProps {
  /** Null selects every country. */
  selectedCountry: string | null;
  onSelect: (country: string | null) => void;
}

export function CountryPicker({ selectedCountry, onSelect }: CountryPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const exchanges = useExchanges();
  const [isExpanded, setIsExpanded] = useState(false);

  function getLabel(country: string | null): string {
    return country === null ? t('movers.filter.allCountries') : getCountryName(country, t);
  }

  const loadedCountries = (exchanges.data?.items ?? [])
    .filter((exchange) => exchange.latestSessionDate !== null)
    .map((exchange) => exchange.country)
    .sort((first, second) => getLabel(first).localeCompare(getLabel(second), language));
  const countries = [...new Set([null, 'US', ...loadedCountries])];

  return (
    <RowGroup>
      <Collapsible
        title={t('movers.filter.country')}
        summary={getLabel(selectedCountry)}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      >
        <ResourceContent resource={exchanges}>
          {() => (
            <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
              {countries.map((country) => (
                <Chip
                  key={country ?? 'all'}
                  role="radio"
                  label={getLabel(country)}
                  isSelected={country === selectedCountry}
                  onPress={() => {
                    onSelect(country);
                    setIsExpanded(false);
                  }}
                />
              ))}
            </View>
          )}
        </ResourceContent>
      </Collapsible>
    </RowGroup>
  );
}
