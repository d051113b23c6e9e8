import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatCurrencyPrice } from '../../format/price';
import type { MoreStackParams, TabScreenProps } from '../../navigation/routes';
import { useSettings } from '../../stores/settingsStore';
import { QuietHoursRow } from '../alerts/QuietHoursRow';
import { PlanRows } from '../paywall/PlanRows';
import { AppVersion } from './AppVersion';
import { SettingRow } from './SettingRow';
import { useClearAllData } from './useClearAllData';

export function MoreScreen({ navigation }: TabScreenProps<MoreStackParams, 'More'>): ReactNode {
  const { t } = useTranslation();
  const maxPrice = useSettings((settings) => settings.defaultMaxPrice);
  const clearAllData = useClearAllData();

  return (
    <Screen isRoot title={t('tabs.more')}>
      <ScrollContent>
        <RowGroup>
          <MenuRow
            icon={Newspaper}
            label={t('movers.openNews')}
            onPress={() => navigation.navigate('News')}
          />
          <MenuRow
            icon={Bell}
            label={t('alerts.title')}
            onPress={() => navigation.navigate('Alerts')}
          />
          <QuietHoursRow />
        </RowGroup>
        <PlanRows />
        <Field label={t('settings.sections.trading')}>
          <RowGroup>
            <SettingRow name="style" icon={ChartCandlestick} />
            <SettingRow name="experience" icon={GraduationCap} />
            <MenuRow
              icon={CircleDollarSign}
              label={t('settings.priceCap')}
              value={formatCurrencyPrice(maxPrice, 'USD')}
              onPress={() => navigation.navigate('PriceCap')}
            />
          </RowGroup>
        </Field>
        <Field label={t('settings.sections.display')}>
          <RowGroup>
            <SettingRow name="language" icon={Languages} />
            <SettingRow name="theme" icon={SunMoon} />
            <SettingRow name="risingColor" icon={Palette} />
          </RowGroup>
        </Field>
        <Field label={t('settings.sections.about')}>
          <RowGroup>
            <MenuRow
              icon={BookOpen}
              label={t('glossary.title')}
              onPress={() => navigation.navigate('Glossary')}
            />
            <MenuRow
              icon={TriangleAlert}
              label={t('settings.riskNotice.title')}
              onPress={() => navigation.navigate('RiskNotice')}
            />
            <MenuRow
              icon={ShieldCheck}
              label={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowGroup>
        </Field>
        <RowGroup>
          <MenuRow
            icon={Trash}
            color="danger"
            label={t('settings.clearData.label')}
            trailingIcon={null}
            onPress={() => void clearAllData()}
          />
        </RowGroup>
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
