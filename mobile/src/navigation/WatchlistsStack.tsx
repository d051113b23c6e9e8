import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { WatchlistScreen } from '../screens/watchlists/WatchlistScreen';
import { WatchlistsScreen } from '../screens/watchlists/WatchlistsScreen';
import type { WatchlistsStackParams } from './routes';

const Stack = createNativeStackNavigator<WatchlistsStackParams>();

export function WatchlistsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Watchlists" component={WatchlistsScreen} />
      <Stack.Screen name="Watchlist" component={WatchlistScreen} />
    </Stack.Navigator>
  );
}
