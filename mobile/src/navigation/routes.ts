import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CandleRange } from '../api/stockQueries';
import type { Quote } from '../api/types';
import type { PriceAlertType } from '../domain/alert';
import type { ListFilterName, ScreenerFilter } from '../domain/screenerFilter';
import type { ChoiceSettingName } from '../domain/settings';
import type { ScreenerPreset } from '../stores/presetStore';

export type OnboardingStackParams = {
  Welcome: undefined;
  TraderProfile: undefined;
  RiskConsent: undefined;
};

export type MoversStackParams = {
  Movers: undefined;
};

export type ScreenerStackParams = {
  Screener: undefined;
  ScreenerResults: { filter: ScreenerFilter; title?: string; presetId?: string };
  ListFilter: { name: ListFilterName };
  Presets: undefined;
};

export type WatchlistsStackParams = {
  Watchlists: undefined;
  Watchlist: { watchlistId: string };
};

export type AnalysisStackParams = {
  Analysis: undefined;
  AnalysisHistory: undefined;
};

export type MoreStackParams = {
  More: undefined;
  Glossary: undefined;
  RiskNotice: undefined;
  Privacy: undefined;
};

export type TabParams = {
  MoversTab: NavigatorScreenParams<MoversStackParams>;
  ScreenerTab: NavigatorScreenParams<ScreenerStackParams>;
  WatchlistsTab: NavigatorScreenParams<WatchlistsStackParams>;
  AnalysisTab: NavigatorScreenParams<AnalysisStackParams>;
  MoreTab: NavigatorScreenParams<MoreStackParams>;
};

/** Screens and sheets that cover the tab bar and open from any tab. */
export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  Search: undefined;
  MoversFilter: undefined;
  SavePreset: { filter: ScreenerFilter };
  RenamePreset: { preset: ScreenerPreset };
  AnalysisResult: { analysisId: string };
  AnalysisImage: { imageUri: string; imageAspectRatio: number };
  Paywall: undefined;

  StockDetail: { symbol: string };
  FullScreenChart: { symbol: string; range: CandleRange };
  ChartLayout: undefined;
  ChartIndicators: undefined;

  AddToWatchlist: { symbol: string };
  CreateWatchlist: undefined;
  WatchlistOptions: { watchlistId: string };
  WatchlistSearch: { watchlistId: string };

  Setting: { name: ChoiceSettingName };
  PriceCap: undefined;

  Alerts: undefined;
  StockAlerts: { symbol: string };
  PriceAlert: { quote: Quote; type: PriceAlertType };
  QuietHours: undefined;

  News: { symbol: string } | undefined;
  Browser: { url: string; title: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

/** The props of a screen in a tab's stack, which can also navigate to the root screens. */
export type TabScreenProps<
  Params extends ParamListBase,
  Name extends keyof Params & string,
> = CompositeScreenProps<
  NativeStackScreenProps<Params, Name>,
  NativeStackScreenProps<RootStackParams>
>;

export type OnboardingScreenProps = NativeStackScreenProps<OnboardingStackParams>;

export type WatchlistsScreenProps<Name extends keyof WatchlistsStackParams> = TabScreenProps<
  WatchlistsStackParams,
  Name
>;

export type ScreenerScreenProps<Name extends keyof ScreenerStackParams> = TabScreenProps<
  ScreenerStackParams,
  Name
>;
