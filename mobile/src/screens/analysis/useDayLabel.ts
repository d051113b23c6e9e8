import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../components/useCurrentTime';
import { formatDate, getLocalDate } from '../../format/date';
import { useLanguage } from '../../stores/settingsStore';

/** Returns a function that names the local day of an ISO time: "Today", or its date. */
export function useDayLabel(): (isoTime: string) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = getLocalDate(useCurrentTime());

  return (isoTime) => {
    const date = getLocalDate(new Date(isoTime));
    return date === today ? t('analysis.history.today') : formatDate(date, language);
  };
}
