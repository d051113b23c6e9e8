import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AnalysisHistoryScreen } from '../screens/analysis/AnalysisHistoryScreen';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import type { AnalysisStackParams } from './routes';

const Stack = createNativeStackNavigator<AnalysisStackParams>();

export function AnalysisStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Analysis" component={AnalysisScreen} />
      <Stack.Screen name="AnalysisHistory" component={AnalysisHistoryScreen} />
    </Stack.Navigator>
  );
}
