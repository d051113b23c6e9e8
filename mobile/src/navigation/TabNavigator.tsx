import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertMonitor } from '../alerts/useAlertMonitor';
import { useEntitlementRefresh } from '../screens/paywall/useEntitlementRefresh';
import { AnalysisStack } from './AnalysisStack';
import { MoreStack } from './MoreStack';
import { MoversStack } from './MoversStack';
import type { TabParams } from './routes';
import { ScreenerStack } from './ScreenerStack';
import { TabBar } from './TabBar';
import { WatchlistsStack } from './WatchlistsStack';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'MoversTab', titleKey: 'tabs.movers', Glyph: TrendingUp, stack: MoversStack },
  {
    name: 'ScreenerTab',
    titleKey: 'tabs.screener',
    Glyph: SlidersHorizontal,
    stack: ScreenerStack,
  },
  { name: 'WatchlistsTab', titleKey: 'tabs.watchlists', Glyph: Star, stack: WatchlistsStack },
  { name: 'AnalysisTab', titleKey: 'tabs.analysis', Glyph: ScanSearch, stack: AnalysisStack },
  { name: 'MoreTab', titleKey: 'tabs.more', Glyph: Ellipsis, stack: MoreStack },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  useAlertMonitor();
  useEntitlementRefresh();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, titleKey, Glyph, stack }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={stack}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} strokeWidth={1.8} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
