import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ListFilterScreen } from '../screens/screener/ListFilterScreen';
import { PresetsScreen } from '../screens/screener/PresetsScreen';
import { ScreenerFormProvider } from '../screens/screener/ScreenerFormProvider';
import { ScreenerResultsScreen } from '../screens/screener/ScreenerResultsScreen';
import { ScreenerScreen } from '../screens/screener/ScreenerScreen';
import type { ScreenerStackParams } from './routes';

const Stack = createNativeStackNavigator<ScreenerStackParams>();

export function ScreenerStack(): ReactNode {
  return (
    <ScreenerFormProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Screener" component={ScreenerScreen} />
        <Stack.Screen name="ScreenerResults" component={ScreenerResultsScreen} />
        <Stack.Screen name="ListFilter" component={ListFilterScreen} />
        <Stack.Screen name="Presets" component={PresetsScreen} />
      </Stack.Navigator>
    </ScreenerFormProvider>
  );
}
