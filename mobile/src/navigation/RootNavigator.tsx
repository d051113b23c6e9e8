import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { PriceAlertSheet } from '../screens/alerts/PriceAlertSheet';
import { QuietHoursSheet } from '../screens/alerts/QuietHoursSheet';
import { StockAlertsScreen } from '../screens/alerts/StockAlertsScreen';
import { AnalysisImageScreen } from '../screens/analysis/AnalysisImageScreen';
import { AnalysisResultScreen } from '../screens/analysis/AnalysisResultScreen';
import { BrowserScreen } from '../screens/browser/BrowserScreen';
import { PriceCapSheet } from '../screens/more/PriceCapSheet';
import { SettingSheet } from '../screens/more/SettingSheet';
import { MoversFilterSheet } from '../screens/movers/MoversFilterSheet';
import { NewsScreen } from '../screens/news/NewsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { RenamePresetSheet, SavePresetSheet } from '../screens/screener/PresetNameSheets';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ChartIndicatorsSheet } from '../screens/stock/chart/ChartIndicatorsSheet';
import { ChartLayoutSheet } from '../screens/stock/chart/ChartLayoutSheet';
import { FullScreenChartScreen } from '../screens/stock/chart/FullScreenChartScreen';
import { StockDetailScreen } from '../screens/stock/StockDetailScreen';
import { AddToWatchlistSheet } from '../screens/watchlists/AddToWatchlistSheet';
import { CreateWatchlistSheet } from '../screens/watchlists/CreateWatchlistSheet';
import { WatchlistOptionsSheet } from '../screens/watchlists/WatchlistOptionsSheet';
import { WatchlistSearchScreen } from '../screens/watchlists/WatchlistSearchScreen';
import { useServices } from '../services/ServicesContext';
import { useSettings } from '../stores/settingsStore';
import { useTheme } from '../theme/ThemeProvider';
import { createNavigationTheme } from './navigationTheme';
import { OnboardingStack } from './OnboardingStack';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const { sheetScreenOptions } = useServices();
  const isRiskAccepted = useSettings((settings) => settings.riskAccepted);
  const sheetOptions = {
    contentStyle: { backgroundColor: theme.colors.surface },
    ...sheetScreenOptions,
  };

  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isRiskAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="WatchlistSearch" component={WatchlistSearchScreen} />
            <Stack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            {/* From iOS 26 a swipe anywhere goes back by default, which would take a chart's pan. */}
            <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
              <Stack.Screen name="StockDetail" component={StockDetailScreen} />
              <Stack.Screen name="FullScreenChart" component={FullScreenChartScreen} />
              <Stack.Screen name="AnalysisImage" component={AnalysisImageScreen} />
            </Stack.Group>
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="StockAlerts" component={StockAlertsScreen} />
            <Stack.Screen name="News" component={NewsScreen} />
            <Stack.Screen name="Browser" component={BrowserScreen} />
            <Stack.Group screenOptions={sheetOptions}>
              <Stack.Screen name="MoversFilter" component={MoversFilterSheet} />
              <Stack.Screen name="PriceAlert" component={PriceAlertSheet} />
              <Stack.Screen name="QuietHours" component={QuietHoursSheet} />
              <Stack.Screen name="ChartLayout" component={ChartLayoutSheet} />
              <Stack.Screen name="ChartIndicators" component={ChartIndicatorsSheet} />
              <Stack.Screen name="SavePreset" component={SavePresetSheet} />
              <Stack.Screen name="RenamePreset" component={RenamePresetSheet} />
              <Stack.Screen name="AddToWatchlist" component={AddToWatchlistSheet} />
              <Stack.Screen name="CreateWatchlist" component={CreateWatchlistSheet} />
              <Stack.Screen name="WatchlistOptions" component={WatchlistOptionsSheet} />
              <Stack.Screen name="Setting" component={SettingSheet} />
              <Stack.Screen name="PriceCap" component={PriceCapSheet} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingStack} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
